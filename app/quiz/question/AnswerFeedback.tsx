import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/layout';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { isAnswerCorrect } from '@/domain/quiz';
import { playHaptic } from '@/services/haptics';
import type { QuizItem } from '@/types/quiz';

/** The outcome of an answered `item` and its explanation, announced with a haptic on mounting. */
export function AnswerFeedback({ item }: { item: QuizItem }): ReactElement {
  const { options, correctIndex, explanationTa } = item.question;
  const isCorrect = isAnswerCorrect(item);
  const title = isCorrect
    ? QUIZ_STRINGS.correctFeedback
    : QUIZ_STRINGS.formatCorrectAnswer(options[correctIndex] ?? '');

  useEffect(() => {
    playHaptic(isCorrect ? 'success' : 'error');
    const outcome = isCorrect ? title : `${QUIZ_STRINGS.optionStates.incorrect}. ${title}.`;
    AccessibilityInfo.announceForAccessibility(`${outcome} ${explanationTa}`);
  }, [isCorrect, title, explanationTa]);

  return (
    <View style={styles.container}>
      <AppText variant="label" weight="bold" color="primary">
        {title}
      </AppText>
      <AppText>{explanationTa}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
