import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile, type IconTileTone } from '@/components/IconTile';
import { SPACING } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

interface IconHeadingProps {
  icon: IconName;
  /** `header` also selects the text colours for a `GradientPanel`. */
  tone: IconTileTone;
  title: string;
  titleVariant?: TextVariant;
  description: string;
}

export function IconHeading({
  icon,
  tone,
  title,
  titleVariant = 'heading',
  description,
}: IconHeadingProps): ReactElement {
  const { isLargeText } = useTheme();
  const isOnHeader = tone === 'header';
  return (
    <View style={[styles.container, !isLargeText && styles.horizontal]}>
      <IconTile name={icon} tone={tone} size={48} />
      <View style={!isLargeText && styles.text}>
        <AppText role="heading" variant={titleVariant} color={isOnHeader ? 'onHeader' : 'text'}>
          {title}
        </AppText>
        <AppText variant="caption" color={isOnHeader ? 'onHeaderSecondary' : 'textSecondary'}>
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
