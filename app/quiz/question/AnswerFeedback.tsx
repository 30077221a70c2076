import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/FittedText';
import { SPACING } from '@/constants/layout';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { isAnswerCorrect } from '@/domain/quiz';
import { playHaptic } from '@/services/haptics';
import type { QuizItem } from '@/types/quiz';
import { useAnnouncement } from '@/utils/useAnnouncement';

/** The outcome of an answered `item` and its explanation, announced with a haptic on mounting. */
export function AnswerFeedback({ item }: { item: QuizItem }): ReactElement {
  const { options, correctIndex, explanationTa } = item.question;
  const isCorrect = isAnswerCorrect(item);
  const title = isCorrect
    ? QUIZ_STRINGS.correctFeedback
    : QUIZ_STRINGS.formatCorrectAnswer(options[correctIndex] ?? '');
  const outcome = isCorrect ? title : `${QUIZ_STRINGS.optionStates.incorrect}. ${title}.`;

  useAnnouncement(`${outcome} ${explanationTa}`);
  useEffect(() => playHaptic(isCorrect ? 'success' : 'error'), [isCorrect]);

  return (
    <View style={styles.container}>
      <FittedText variant="label" weight="bold" color="primary">
        {title}
      </FittedText>
      <FittedText weight="regular">{explanationTa}</FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});
