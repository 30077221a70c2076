import { type ReactElement, useState } from 'react';

import { QuestionView } from '@/app/quiz/question/QuestionView';
import { ResultView } from '@/app/quiz/result/ResultView';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { listArticleQuestions } from '@/content/questions';
import { useServices } from '@/context/ServicesContext';
import { calculateScore, getDurationSeconds, listQuizItems, recordAnswer } from '@/domain/quiz';
import type { RouteProps } from '@/types/navigation';
import { UNANSWERED } from '@/types/quiz';

/** A round on one article's questions. It is kept in memory only, so it earns no badge. */
export function PracticeQuizScreen({
  route,
  navigation,
}: RouteProps<'PracticeQuiz'>): ReactElement {
  const { getNow } = useServices();
  const questions = listArticleQuestions(route.params.articleId);
  const [startedAt] = useState(() => getNow().toISOString());
  const [answers, setAnswers] = useState<number[]>(() => questions.map(() => UNANSWERED));
  const [durationSec, setDurationSec] = useState(0);
  const [isFinished, setIsFinished] = useState(false);
  const items = listQuizItems({ questionIds: questions.map(({ id }) => id), answers }, questions);

  function answerQuestion(questionIndex: number, optionIndex: number): void {
    setAnswers((current) => recordAnswer(current, questionIndex, optionIndex));
    setDurationSec(getDurationSeconds(startedAt, getNow()));
  }

  return isFinished ? (
    <ResultView
      title={QUIZ_STRINGS.practiceName}
      summary={{ score: calculateScore(items), questionCount: items.length, durationSec }}
      items={items}
      onDone={navigation.goBack}
    />
  ) : (
    <QuestionView items={items} onAnswer={answerQuestion} onFinish={() => setIsFinished(true)} />
  );
}
