import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AnswerFeedback } from '@/app/quiz/question/AnswerFeedback';
import { BottomPanel } from '@/app/quiz/question/BottomPanel';
import { OptionButton } from '@/app/quiz/question/OptionButton';
import { ProgressSegments } from '@/app/quiz/question/ProgressSegments';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { FittedText } from '@/components/FittedText';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SPACING } from '@/constants/layout';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { useTheme } from '@/context/ThemeContext';
import { type QuizItem, UNANSWERED } from '@/types/quiz';
import { scrollAfterLayout } from '@/utils/scrollAfterLayout';
import { useAnnouncement } from '@/utils/useAnnouncement';

/** Below this window height, divided by the text scale, fixed feedback would hide the options. */
const MIN_FIXED_FEEDBACK_HEIGHT = 600;

interface QuestionViewProps {
  items: readonly QuizItem[];
  timer?: ReactNode;
  /** Replaces the feedback and the next question with a button that calls `onFinish`. */
  isTimedOut?: boolean;
  onAnswer: (questionIndex: number, optionIndex: number) => void;
  onFinish: () => void;
}

/** Steps through `items` from the first unanswered one, with feedback after each answer. */
export function QuestionView({
  items,
  timer,
  isTimedOut = false,
  onAnswer,
  onFinish,
}: QuestionViewProps): ReactElement {
  const { textScale, isMotionReduced } = useTheme();
  const isFeedbackFixed = useWindowDimensions().height / textScale >= MIN_FIXED_FEEDBACK_HEIGHT;
  const scrollRef = useRef<ScrollView>(null);
  const firstUnansweredIndex = items.findIndex(({ answer }) => answer === UNANSWERED);
  const [questionIndex, setQuestionIndex] = useState(Math.max(firstUnansweredIndex, 0));

  const item = items[questionIndex];
  if (!item) throw new Error(`questionIndex ${questionIndex} is outside ${items.length} items`);
  const { promptTa, options } = item.question;
  const isAnswered = item.answer !== UNANSWERED;
  const isLastQuestion = questionIndex === items.length - 1;

  useAnnouncement(promptTa);

  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent): void {
    const y = nativeEvent.layout.y - SPACING.md;
    scrollAfterLayout(scrollRef, { y, animated: !isMotionReduced });
  }

  return (
    <Screen
      isModal
      title={QUIZ_STRINGS.formatQuestionNumber(questionIndex + 1, items.length)}
      headerActions={timer}
    >
      <ScreenScrollView key={questionIndex} ref={scrollRef}>
        <ProgressSegments items={items} currentIndex={questionIndex} />
        <FittedText role="heading" variant="heading" style={styles.prompt} weight="bold">
          {promptTa}
        </FittedText>
        <DoubleTapGuard style={styles.options}>
          {options.map((option, optionIndex) => (
            <OptionButton
              key={option}
              item={item}
              optionIndex={optionIndex}
              onPress={() => onAnswer(questionIndex, optionIndex)}
            />
          ))}
        </DoubleTapGuard>
        {isAnswered && !isFeedbackFixed && (
          <View onLayout={scrollToFeedback}>
            <AnswerFeedback item={item} />
          </View>
        )}
      </ScreenScrollView>
      {isTimedOut && (
        <BottomPanel>
          <AppText variant="label" weight="bold" color="error">
            {QUIZ_STRINGS.timedOut}
          </AppText>
          <Button label={QUIZ_STRINGS.showResult} onPress={onFinish} />
        </BottomPanel>
      )}
      {isAnswered && !isTimedOut && (
        <BottomPanel>
          {isFeedbackFixed && <AnswerFeedback item={item} />}
          <DoubleTapGuard>
            <Button
              label={isLastQuestion ? QUIZ_STRINGS.showResult : QUIZ_STRINGS.nextQuestion}
              onPress={isLastQuestion ? onFinish : () => setQuestionIndex(questionIndex + 1)}
            />
          </DoubleTapGuard>
        </BottomPanel>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { marginVertical: SPACING.sm },
  options: { gap: SPACING.md },
});
