import { clearPendingCelebration } from '@/database/repositories/earnedBadges';
import type { CommandContext } from '@/types/database';

export function dismissCelebration({ database }: CommandContext, badgeId: string): Promise<void> {
  return database.runTransaction((transaction) => clearPendingCelebration(transaction, badgeId));
}
