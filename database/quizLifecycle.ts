import { findQuestion, QUESTIONS } from '@/content/questions';
import {
  deleteActiveQuiz,
  findActiveQuiz,
  upsertActiveQuiz,
} from '@/database/repositories/activeQuizzes';
import { insertAttempt } from '@/database/repositories/quizAttempts';
import { getElapsedSeconds, isPastDeadline, isStaleDailyQuiz, scoreQuiz } from '@/domain/quiz';
import type { CommandContext, Transaction } from '@/types/database';
import type { ActiveQuiz, QuizAttempt, QuizMode } from '@/types/quiz';
import { toDateKey } from '@/utils/date';

/** Replaces `quiz` with its scored attempt. The caller awards badges. */
export async function finishQuiz(
  transaction: Transaction,
  { now, createId }: CommandContext,
  quiz: ActiveQuiz,
): Promise<QuizAttempt> {
  const attempt = { id: createId(), ...scoreQuiz(quiz, QUESTIONS, now) };
  await insertAttempt(transaction, attempt);
  await deleteActiveQuiz(transaction, quiz.mode);
  return attempt;
}

/**
 * Brings the active quiz of `mode` up to date with the content and the clock. Returns its attempt
 * if the deadline had passed. The caller awards badges.
 */
export async function reconcileActiveQuiz(
  transaction: Transaction,
  context: CommandContext,
  mode: QuizMode,
): Promise<QuizAttempt | null> {
  const { now } = context;
  const quiz = await findActiveQuiz(transaction, mode);
  if (!quiz) return null;

  if (isStaleDailyQuiz(quiz, toDateKey(now)) || !quiz.questionIds.every(findQuestion)) {
    await deleteActiveQuiz(transaction, mode);
    return null;
  }
  if (isPastDeadline(quiz, now)) return finishQuiz(transaction, context, quiz);

  // A startedAt in the future would put the deadline more than the time limit away.
  if (mode === 'timed' && getElapsedSeconds(quiz.startedAt, now) < 0) {
    await upsertActiveQuiz(transaction, { ...quiz, startedAt: now.toISOString() });
  }
  return null;
}
