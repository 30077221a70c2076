import { findActiveQuiz } from '@/database/repositories/activeQuizzes';
import {
  findAttempt,
  findDailyAttempt,
  findLastAttempt,
  getBestScore,
  listRecentAttempts,
} from '@/database/repositories/quizAttempts';
import { countAnswers, isStaleDailyQuiz } from '@/domain/quiz';
import type { Transaction } from '@/types/database';
import type { DateKey } from '@/types/date';
import type {
  ActiveQuiz,
  AttemptResult,
  DailyQuizStatus,
  QuizAttempt,
  QuizMode,
  QuizOverview,
} from '@/types/quiz';

const RECENT_ATTEMPT_COUNT = 10;

export async function getDailyQuizStatus(
  transaction: Transaction,
  today: DateKey,
): Promise<DailyQuizStatus> {
  const attempt = await findDailyAttempt(transaction, today);
  if (attempt) return { state: 'completed', score: attempt.score, attemptId: attempt.id };

  const quiz = await findActiveQuiz(transaction, 'daily');
  if (!quiz || isStaleDailyQuiz(quiz, today)) return { state: 'available' };
  return { state: 'in-progress', answeredCount: countAnswers(quiz.answers) };
}

export async function getQuizOverview(
  transaction: Transaction,
  today: DateKey,
): Promise<QuizOverview> {
  return {
    dailyStatus: await getDailyQuizStatus(transaction, today),
    activeTimedQuiz: await findActiveQuiz(transaction, 'timed'),
    bestTimedScore: await getBestScore(transaction, 'timed'),
    recentAttempts: await listRecentAttempts(transaction, RECENT_ATTEMPT_COUNT),
  };
}

/** Returns the active quiz of `mode` or, once it has finished, the attempt that it became. */
export async function findLatestQuiz(
  transaction: Transaction,
  mode: QuizMode,
): Promise<ActiveQuiz | QuizAttempt | null> {
  return (await findActiveQuiz(transaction, mode)) ?? findLastAttempt(transaction, mode);
}

export async function getAttemptResult(
  transaction: Transaction,
  attemptId: string,
): Promise<AttemptResult> {
  const attempt = await findAttempt(transaction, attemptId);
  if (!attempt) throw new Error(`quizAttempts has no row with id ${attemptId}`);
  return { attempt, bestScore: await getBestScore(transaction, attempt.mode) };
}
