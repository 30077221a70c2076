import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/themes';
import { useTheme } from '@/context/ThemeContext';
import { isAnswerCorrect } from '@/domain/quiz';
import { type QuizItem, UNANSWERED } from '@/types/quiz';

interface ProgressSegmentsProps {
  items: readonly QuizItem[];
  currentIndex: number;
}

function getSegmentColor(item: QuizItem, isCurrent: boolean): ColorName {
  if (item.answer === UNANSWERED) return isCurrent ? 'controlBorder' : 'progressTrack';
  return isAnswerCorrect(item) ? 'progress' : 'error';
}

export function ProgressSegments({ items, currentIndex }: ProgressSegmentsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      {items.map((item, index) => {
        const backgroundColor = colors[getSegmentColor(item, index === currentIndex)];
        return <View key={item.question.id} style={[styles.segment, { backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill },
});
