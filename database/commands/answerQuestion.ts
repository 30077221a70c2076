import { awardBadges } from '@/database/badges';
import { finishQuiz } from '@/database/quizLifecycle';
import { findActiveQuiz, upsertActiveQuiz } from '@/database/repositories/activeQuizzes';
import { isPastDeadline, recordAnswer } from '@/domain/quiz';
import type { CommandContext } from '@/types/database';
import { type QuizAttempt, type QuizMode, UNANSWERED } from '@/types/quiz';

export interface AnswerInput {
  mode: QuizMode;
  questionIndex: number;
  optionIndex: number;
}

/**
 * Stores an answer, unless the question has one or the deadline has passed. Returns the attempt if
 * this call finished the quiz.
 */
export function answerQuestion(
  context: CommandContext,
  { mode, questionIndex, optionIndex }: AnswerInput,
): Promise<QuizAttempt | null> {
  const { database, now } = context;
  return database.runTransaction(async (transaction) => {
    const stored = await findActiveQuiz(transaction, mode);
    if (!stored) return null;

    const isExpired = isPastDeadline(stored, now);
    const quiz = isExpired
      ? stored
      : { ...stored, answers: recordAnswer(stored.answers, questionIndex, optionIndex) };
    if (!isExpired && quiz.answers.includes(UNANSWERED)) {
      await upsertActiveQuiz(transaction, quiz);
      return null;
    }

    const attempt = await finishQuiz(transaction, context, quiz);
    await awardBadges(transaction, now);
    return attempt;
  });
}
