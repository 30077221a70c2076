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
