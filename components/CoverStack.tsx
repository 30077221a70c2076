import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/Card';
import { Cover } from '@/components/illustrations/Cover';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { CoverScene } from '@/types/cover';

const CARDS: { scene: CoverScene; transform: ViewStyle['transform'] }[] = [
  { scene: 'oil-lamp', transform: [{ translateX: -54 }, { translateY: 14 }, { rotate: '-12deg' }] },
  { scene: 'dam', transform: [{ translateX: 54 }, { translateY: 14 }, { rotate: '12deg' }] },
  { scene: 'school', transform: [{ scale: 1.1 }] },
];

/** Three fanned article covers, for the empty state of a list that reading fills. */
export function CoverStack(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
      {CARDS.map(({ scene, transform }) => (
        <Card key={scene} style={[styles.card, { transform }]}>
          <Cover scene={scene} style={styles.cover} />
          <View style={[styles.line, { backgroundColor: colors.border }]} />
        </Card>
      ))}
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
  card: { position: 'absolute', width: 106, padding: 6, paddingBottom: SPACING.md },
  cover: { height: 70, borderRadius: 10 },
  line: { width: 64, height: 6, marginTop: SPACING.sm, marginLeft: 4, borderRadius: RADII.pill },
});
