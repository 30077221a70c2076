import type { ReactElement } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

interface HeaderPillProps extends Required<Pick<AccessibilityProps, 'role' | 'aria-label'>> {
  icon: IconName;
  value: string;
  isUrgent?: boolean;
}

/** A read-only figure at the end of a screen's header. Large text drops the icon to fit the title. */
export function HeaderPill({
  icon,
  value,
  isUrgent = false,
  ...accessibilityProps
}: HeaderPillProps): ReactElement {
  const { colors, outline, isLargeText } = useTheme();
  const foreground = isUrgent ? 'onErrorContainer' : 'onAccentContainer';
  const backgroundColor = isUrgent ? colors.errorContainer : colors.accentContainer;
  return (
    <View
      accessible
      accessibilityLanguage="ta"
      {...accessibilityProps}
      style={[styles.pill, !isLargeText && styles.withIcon, outline, { backgroundColor }]}
    >
      {!isLargeText && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="heading" color={foreground} maxScale={MAX_BAR_TEXT_SCALE}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginRight: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  // Keeps the width constant while a countdown's digits change.
  withIcon: { minWidth: 88 },
});
