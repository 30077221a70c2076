import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { Countdown } from '@/app/quiz/question/Countdown';
import { QuestionView } from '@/app/quiz/question/QuestionView';
import { PendingScreen } from '@/components/PendingScreen';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { QUESTIONS } from '@/content/questions';
import { listQuizItems } from '@/domain/quiz';
import { useIsPastDeadline } from '@/hooks/useQuizClock';
import { useAnswerQuestion, useLatestQuiz, useReconcileTimedQuiz } from '@/hooks/useQuizzes';
import { type QuizMode, UNANSWERED } from '@/types/quiz';

/** Runs the started quiz of `mode`, storing each answer, and then opens its result. */
export function StoredQuiz({ mode }: { mode: QuizMode }): ReactElement {
  const navigation = useNavigation();
  const quiz = useLatestQuiz(mode);
  const { mutate: answerQuestion } = useAnswerQuestion();
  const { mutate: reconcileTimedQuiz } = useReconcileTimedQuiz();
  const [isResultRequested, setIsResultRequested] = useState(false);
  const activeQuiz = quiz && 'startedAt' in quiz ? quiz : null;
  const isPastDeadline = useIsPastDeadline(activeQuiz);

  // The last answer's feedback stays until the user leaves it, but a timeout ends the quiz at once.
  useEffect(() => {
    if (!quiz || !('finishedAt' in quiz)) return;
    const isTimedOut = quiz.answers.includes(UNANSWERED);
    if (isTimedOut || isResultRequested) {
      navigation.dispatch(StackActions.replace('QuizResult', { attemptId: quiz.id }));
    }
  }, [quiz, isResultRequested, navigation]);

  if (!quiz) return <PendingScreen isModal title={QUIZ_STRINGS.modeNames[mode]} />;
  return (
    <QuestionView
      items={listQuizItems(quiz, QUESTIONS)}
      timer={activeQuiz?.mode === 'timed' && <Countdown startedAt={activeQuiz.startedAt} />}
      isTimedOut={isPastDeadline}
      onAnswer={(questionIndex, optionIndex) =>
        answerQuestion({ mode, questionIndex, optionIndex })
      }
      onFinish={() => (isPastDeadline ? reconcileTimedQuiz() : setIsResultRequested(true))}
    />
  );
}
