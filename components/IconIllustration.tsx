import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile, type IconTileTone } from '@/components/IconTile';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

interface IconIllustrationProps {
  icon: IconName;
  tone?: IconTileTone;
}

/** An icon on a small stack of cards, for empty, no-results and error states. */
export function IconIllustration({ icon, tone }: IconIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const lineStyle = [styles.line, { backgroundColor: colors.border }];
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
      <View style={[styles.dot, { backgroundColor: colors.accent }]} />
      <Card style={[styles.card, styles.backCard]} />
      <Card style={[styles.card, styles.frontCard]}>
        <IconTile name={icon} tone={tone} size={56} />
        <View style={lineStyle} />
        <View style={[lineStyle, styles.shortLine]} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 170,
    height: 170,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  dot: { position: 'absolute', top: 6, right: 10, width: 22, height: 22, borderRadius: RADII.pill },
  card: { position: 'absolute', width: 104, height: 120, alignItems: 'center', gap: SPACING.sm },
  backCard: { transform: [{ translateX: -16 }, { rotate: '-12deg' }] },
  frontCard: { transform: [{ translateX: 6 }, { rotate: '4deg' }] },
  line: { width: 64, height: 6, borderRadius: RADII.pill },
  shortLine: { width: 40 },
});
