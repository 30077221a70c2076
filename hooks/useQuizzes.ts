import { type AnswerInput, answerQuestion } from '@/database/commands/answerQuestion';
import { reconcileTimedQuiz } from '@/database/commands/reconcileTimedQuiz';
import { startQuiz, type StartQuizResult } from '@/database/commands/startQuiz';
import {
  findLatestQuiz,
  getAttemptResult,
  getDailyQuizStatus,
  getQuizOverview,
} from '@/database/quizQueries';
import { findActiveQuiz } from '@/database/repositories/activeQuizzes';
import { useAnalytics } from '@/hooks/useAnalytics';
import { type CommandMutation, useCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import type { Command, TableName } from '@/types/database';
import type {
  ActiveQuiz,
  AttemptResult,
  DailyQuizStatus,
  QuizAttempt,
  QuizMode,
  QuizOverview,
} from '@/types/quiz';

const QUIZ_TABLES: TableName[] = ['activeQuizzes', 'quizAttempts'];
const WRITTEN_TABLES: TableName[] = [...QUIZ_TABLES, 'earnedBadges'];

export function useDailyQuizStatus(): DailyQuizStatus | undefined {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['dailyQuizStatus', today],
    tables: QUIZ_TABLES,
    keepsPreviousResult: true,
    read: (transaction) => getDailyQuizStatus(transaction, today),
  });
}

export function useQuizOverview(): QuizOverview | undefined {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['quizOverview', today],
    tables: QUIZ_TABLES,
    keepsPreviousResult: true,
    read: (transaction) => getQuizOverview(transaction, today),
  });
}

export function useActiveTimedQuiz(): ActiveQuiz | null | undefined {
  return useDatabaseQuery({
    queryKey: ['activeTimedQuiz'],
    tables: ['activeQuizzes'],
    read: (transaction) => findActiveQuiz(transaction, 'timed'),
  });
}

/** Returns the active quiz of `mode` or, once it has finished, the attempt that it became. */
export function useLatestQuiz(mode: QuizMode): ActiveQuiz | QuizAttempt | null | undefined {
  return useDatabaseQuery({
    queryKey: ['latestQuiz', mode],
    tables: QUIZ_TABLES,
    read: (transaction) => findLatestQuiz(transaction, mode),
  });
}

export function useAttemptResult(attemptId: string): AttemptResult | undefined {
  return useDatabaseQuery({
    queryKey: ['attemptResult', attemptId],
    tables: ['quizAttempts'],
    read: (transaction) => getAttemptResult(transaction, attemptId),
  });
}

export function useStartQuiz(): CommandMutation<QuizMode, StartQuizResult> {
  return useCommand(startQuiz, { tables: WRITTEN_TABLES, showsErrorToast: false });
}

export function useAnswerQuestion(): CommandMutation<AnswerInput, QuizAttempt | null> {
  return useFinishingCommand(answerQuestion);
}

export function useReconcileTimedQuiz(): CommandMutation<void, QuizAttempt | null> {
  return useFinishingCommand<void>(reconcileTimedQuiz);
}

/** Wraps a command that may finish a quiz, and tracks `quiz_finished` when it does. */
function useFinishingCommand<Input>(
  command: Command<Input, QuizAttempt | null>,
): CommandMutation<Input, QuizAttempt | null> {
  const analytics = useAnalytics();
  return useCommand(command, {
    tables: WRITTEN_TABLES,
    onSuccess: (attempt) => {
      if (attempt) analytics.track('quiz_finished', { mode: attempt.mode, score: attempt.score });
    },
  });
}
