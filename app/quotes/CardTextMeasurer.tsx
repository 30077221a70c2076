import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { CardText } from '@/app/quotes/CardText';
import type { CardTextMetrics } from '@/domain/quoteCardLayout';
import type { Quote } from '@/types/quotes';
import { splitWords } from '@/utils/text';

/** Large enough that rounding a width to whole pixels does not matter. */
const SAMPLE_FONT_SIZE = 50;
/** Wider than a line of the card at any font size, so no sample that could fit is wrapped. */
const MAX_SAMPLE_WIDTH_EM = 60;
/** Unlike an ordinary trailing space, it counts towards the width on every platform. */
const NO_BREAK_SPACE = '\u00a0';

/** The index of a word, or the credit line. */
type SampleKey = number | 'credit';

interface CardTextMeasurerProps {
  quote: Quote;
  onMeasured: (metrics: CardTextMetrics) => void;
}

/** Lays out each word and the credit of `quote` invisibly, and reports their widths. */
export function CardTextMeasurer({
  quote: { textTa, creditTa },
  onMeasured,
}: CardTextMeasurerProps): ReactElement {
  const widthsRef = useRef(new Map<SampleKey, number>());
  const words = splitWords(textTa).map(({ start, end }) => textTa.slice(start, end));

  function recordWidth(sampleKey: SampleKey, { nativeEvent }: LayoutChangeEvent): void {
    const widths = widthsRef.current.set(sampleKey, nativeEvent.layout.width);
    if (widths.size < words.length + 1) return;

    const getWidthEm = (key: SampleKey): number => (widths.get(key) ?? 0) / SAMPLE_FONT_SIZE;
    onMeasured({
      words: words.map((text, index) => ({ text, widthEm: getWidthEm(index) })),
      creditWidthEm: getWidthEm('credit'),
    });
  }

  function renderSample(sampleKey: SampleKey, text: string): ReactElement {
    return (
      <CardText
        key={sampleKey}
        testID="card-text-sample"
        part={sampleKey === 'credit' ? 'credit' : 'quote'}
        fontSize={SAMPLE_FONT_SIZE}
        onLayout={(event) => recordWidth(sampleKey, event)}
      >
        {text + NO_BREAK_SPACE}
      </CardText>
    );
  }

  return (
    <View aria-hidden style={styles.clip}>
      <View style={styles.samples}>
        {words.map((word, index) => renderSample(index, word))}
        {renderSample('credit', creditTa)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden', opacity: 0, pointerEvents: 'none' },
  samples: { width: MAX_SAMPLE_WIDTH_EM * SAMPLE_FONT_SIZE, alignItems: 'flex-start' },
});
