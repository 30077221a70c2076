import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip a radio button. Omit it for a chip that performs an action. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors, outline } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'textSecondary';
  const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, outline, { backgroundColor }]}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <AppText
          weight="semibold"
          color={foreground}
          maxScale={MAX_BAR_TEXT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 7,
    borderRadius: RADII.feature,
  },
  label: { flexShrink: 1 },
});
