import { insertRows } from '@/database/statements';
import type { EarnedBadge } from '@/types/badges';
import type { Transaction } from '@/types/database';

/** Returns every earned badge, latest first. */
export function listEarnedBadges(transaction: Transaction): Promise<EarnedBadge[]> {
  return transaction.getAllAsync(
    'SELECT badgeId, earnedAt FROM earnedBadges ORDER BY earnedAt DESC, rowid DESC',
    [],
  );
}

export function insertNewBadge(transaction: Transaction, badge: EarnedBadge): Promise<void> {
  return insertRows(transaction, 'earnedBadges', [{ ...badge, isCelebrationPending: 1 }]);
}

/** Returns the badges whose celebration has not been dismissed, in the order of earning. */
export function listUncelebratedBadges(transaction: Transaction): Promise<EarnedBadge[]> {
  return transaction.getAllAsync(
    'SELECT badgeId, earnedAt FROM earnedBadges WHERE isCelebrationPending = 1 ORDER BY rowid',
    [],
  );
}

export async function clearPendingCelebration(
  transaction: Transaction,
  badgeId: string,
): Promise<void> {
  const sql = 'UPDATE earnedBadges SET isCelebrationPending = 0 WHERE badgeId = ?';
  await transaction.runAsync(sql, [badgeId]);
}
