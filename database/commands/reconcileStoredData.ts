import { awardBadges } from '@/database/badges';
import { reconcileActiveQuiz } from '@/database/quizLifecycle';
import { reanchorAnnotations } from '@/database/reanchorAnnotations';
import type { CommandContext, Transaction } from '@/types/database';

/** Brings stored rows up to date with the bundled content and the clock. It runs at launch. */
export function reconcileStoredData(context: CommandContext): Promise<void> {
  return context.database.runTransaction((transaction) => reconcileRows(transaction, context));
}

/** The steps of `reconcileStoredData`, which a restore also runs inside its own transaction. */
export async function reconcileRows(
  transaction: Transaction,
  context: CommandContext,
): Promise<void> {
  await reanchorAnnotations(transaction);
  await reconcileActiveQuiz(transaction, context, 'daily');
  await reconcileActiveQuiz(transaction, context, 'timed');
  await awardBadges(transaction, context.now);
}
