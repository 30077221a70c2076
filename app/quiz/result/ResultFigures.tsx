import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/app/quiz/formatting';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/layout';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { useTheme } from '@/context/ThemeContext';
import type { ResultSummary } from '@/types/quiz';

export function ResultFigures({ summary }: { summary: ResultSummary }): ReactElement {
  const { isLargeText } = useTheme();
  const { score, questionCount, durationSec, bestScore } = summary;
  const figures = [
    { label: QUIZ_STRINGS.correctCount, value: score },
    { label: QUIZ_STRINGS.duration, value: formatDuration(durationSec) },
    bestScore === undefined
      ? { label: QUIZ_STRINGS.incorrectCount, value: questionCount - score }
      : { label: QUIZ_STRINGS.bestScore, value: bestScore },
  ];
  return (
    <Card style={[styles.card, !isLargeText && styles.horizontal]}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          accessibilityLanguage="ta"
          role="group"
          aria-label={`${label} ${value}`}
          style={isLargeText ? styles.figureRow : styles.figureColumn}
        >
          <AppText variant="title" color="primary">
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  horizontal: { flexDirection: 'row' },
  // A daily quiz resumed hours later has a duration wider than a third of a small screen.
  figureColumn: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
  figureRow: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
