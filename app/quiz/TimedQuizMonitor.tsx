import { type ReactElement, useEffect } from 'react';

import { TIME_LIMIT_SECONDS } from '@/domain/quiz';
import { useElapsedSeconds } from '@/hooks/useQuizClock';
import { useActiveTimedQuiz, useReconcileTimedQuiz } from '@/hooks/useQuizzes';

/** Finishes the active timed quiz at its deadline, whichever screen is showing. */
export function TimedQuizMonitor(): ReactElement | null {
  const quiz = useActiveTimedQuiz();
  return quiz ? <DeadlineWatcher key={quiz.startedAt} startedAt={quiz.startedAt} /> : null;
}

function DeadlineWatcher({ startedAt }: { startedAt: string }): null {
  const { mutate: reconcileTimedQuiz } = useReconcileTimedQuiz();
  const elapsedSeconds = useElapsedSeconds(startedAt);
  const isExpired = elapsedSeconds >= TIME_LIMIT_SECONDS;
  const isClockSetBack = elapsedSeconds < 0;

  useEffect(() => {
    if (isExpired || isClockSetBack) reconcileTimedQuiz();
  }, [isExpired, isClockSetBack, reconcileTimedQuiz]);

  return null;
}
