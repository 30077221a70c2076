import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackgroundPicker } from '@/app/quotes/BackgroundPicker';
import { AppText } from '@/components/AppText';
import { FontSizeSlider } from '@/components/FontSizeSlider';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { CARD_STUDIO_STRINGS } from '@/constants/strings/quotes';
import { MAX_CARD_FONT_SIZE, MIN_CARD_FONT_SIZE } from '@/domain/quoteCardLayout';
import { CARD_ALIGNMENTS, type CardStyle } from '@/types/quotes';

const ALIGNMENT_OPTIONS = CARD_ALIGNMENTS.map((value) => ({
  value,
  label: CARD_STUDIO_STRINGS.alignmentNames[value],
}));

interface CardControlsProps {
  cardStyle: CardStyle;
  /** The largest size at which the quote fits. The slider ends there, so every step has an effect. */
  maxFontSize: number;
  onChange: (changes: Partial<CardStyle>) => void;
}

export function CardControls({
  cardStyle,
  maxFontSize,
  onChange,
}: CardControlsProps): ReactElement {
  const setFontSize = (fontSize: number): void => onChange({ fontSize });
  const isLimitedByFit = cardStyle.fontSize === maxFontSize && maxFontSize < MAX_CARD_FONT_SIZE;
  return (
    <View style={styles.controls}>
      <BackgroundPicker
        value={cardStyle.background}
        onChange={(background) => onChange({ background })}
      />
      {maxFontSize > MIN_CARD_FONT_SIZE && (
        <FontSizeSlider
          value={cardStyle.fontSize}
          minimum={MIN_CARD_FONT_SIZE}
          maximum={maxFontSize}
          step={1}
          onDrag={setFontSize}
          onChange={setFontSize}
        />
      )}
      <SegmentedControl
        label={CARD_STUDIO_STRINGS.alignment}
        options={ALIGNMENT_OPTIONS}
        value={cardStyle.align}
        onChange={(align) => onChange({ align })}
      />
      {isLimitedByFit && (
        <AppText variant="caption" color="textSecondary" align="center">
          {CARD_STUDIO_STRINGS.largestFit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: 450, gap: SPACING.sm },
});
