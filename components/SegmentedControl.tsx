import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADII, SHADOWS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

export interface SingleChoiceProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const { colors, outline, isLargeText } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.primary,
    boxShadow: SHADOWS.card,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, outline, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && styles.equalWidth, isSelected && selectedStyle]}
          >
            <AppText
              weight="semibold"
              align="center"
              color={isSelected ? 'primary' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: RADII.card },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  equalWidth: { flexBasis: 0 },
});
