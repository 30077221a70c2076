import { QUESTIONS } from '@/content/questions';
import { awardBadges } from '@/database/badges';
import { reconcileActiveQuiz } from '@/database/quizLifecycle';
import { findActiveQuiz, upsertActiveQuiz } from '@/database/repositories/activeQuizzes';
import { findDailyAttempt } from '@/database/repositories/quizAttempts';
import { selectDailyQuestionIds, selectTimedQuestionIds } from '@/domain/questionSelection';
import type { CommandContext } from '@/types/database';
import { type ActiveQuiz, type QuizMode, UNANSWERED } from '@/types/quiz';
import { toDateKey } from '@/utils/date';

export type StartQuizResult = { state: 'in-progress' } | { state: 'completed'; attemptId: string };

/** Resumes the active quiz of `mode` or creates one, unless today's daily quiz is completed. */
export function startQuiz(context: CommandContext, mode: QuizMode): Promise<StartQuizResult> {
  const { database, now } = context;
  return database.runTransaction(async (transaction) => {
    if (mode === 'daily') {
      const attempt = await findDailyAttempt(transaction, toDateKey(now));
      if (attempt) return { state: 'completed', attemptId: attempt.id };
    }

    const expiredAttempt = await reconcileActiveQuiz(transaction, context, mode);
    if (!(await findActiveQuiz(transaction, mode))) {
      await upsertActiveQuiz(transaction, createQuiz(context, mode));
    }
    if (expiredAttempt) await awardBadges(transaction, now);
    return { state: 'in-progress' };
  });
}

function createQuiz({ now, getRandom }: CommandContext, mode: QuizMode): ActiveQuiz {
  const localDate = toDateKey(now);
  const bankIds = QUESTIONS.map((question) => question.id);
  const questionIds =
    mode === 'daily'
      ? selectDailyQuestionIds(bankIds, localDate)
      : selectTimedQuestionIds(bankIds, getRandom);
  const answers = questionIds.map(() => UNANSWERED);
  return { mode, localDate, questionIds, answers, startedAt: now.toISOString() };
}
