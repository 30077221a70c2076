import type { ReactElement } from 'react';

import { formatAttemptDate, formatAttemptName } from '@/app/quiz/formatting';
import { ResultView } from '@/app/quiz/result/ResultView';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { QUESTIONS } from '@/content/questions';
import { listQuizItems, QUESTION_COUNTS } from '@/domain/quiz';
import { useAttemptResult } from '@/hooks/useQuizzes';
import { useToday } from '@/hooks/useToday';
import type { RouteProps } from '@/types/navigation';

export function QuizResultScreen({ route, navigation }: RouteProps<'QuizResult'>): ReactElement {
  const result = useAttemptResult(route.params.attemptId);
  const today = useToday();
  if (!result) return <LoadingIndicator />;

  const { attempt, bestScore } = result;
  const { mode, date, score, durationSec } = attempt;
  const name = formatAttemptName(attempt, today);
  return (
    <ResultView
      title={date === today ? name : `${name} · ${formatAttemptDate(attempt, today)}`}
      summary={{ score, questionCount: QUESTION_COUNTS[mode], durationSec, bestScore }}
      items={listQuizItems(attempt, QUESTIONS)}
      onDone={() => navigation.popTo('QuizHub')}
    />
  );
}
