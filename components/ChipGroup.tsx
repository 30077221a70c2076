import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import type { SingleChoiceProps } from '@/components/SegmentedControl';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

/** The width kept visible to the left of the selected chip. */
const SELECTED_CHIP_INSET = 120;

/** A horizontally scrolling row of filter chips that keeps the selected one in view. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<Value, number>());

  useEffect(() => {
    const x = Math.max((offsetsRef.current.get(value) ?? 0) - SELECTED_CHIP_INSET, 0);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [value, isMotionReduced]);

  return (
    <View role="radiogroup" aria-label={label} style={CONTENT_COLUMN}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {options.map((option) => (
          <View
            key={option.value}
            onLayout={(event) => offsetsRef.current.set(option.value, event.nativeEvent.layout.x)}
          >
            <Chip
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
});
