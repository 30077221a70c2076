import { awardBadges } from '@/database/badges';
import { reconcileActiveQuiz } from '@/database/quizLifecycle';
import type { CommandContext } from '@/types/database';
import type { QuizAttempt } from '@/types/quiz';

/** Applies the clock to the active timed quiz. Returns the attempt if this call finished it. */
export function reconcileTimedQuiz(context: CommandContext): Promise<QuizAttempt | null> {
  return context.database.runTransaction(async (transaction) => {
    const attempt = await reconcileActiveQuiz(transaction, context, 'timed');
    await awardBadges(transaction, context.now);
    return attempt;
  });
}
