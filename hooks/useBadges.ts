import { useState } from 'react';

import { findBadge } from '@/content/badges';
import { findLatestBadge, listBadgeStatuses } from '@/database/badges';
import { dismissCelebration } from '@/database/commands/dismissCelebration';
import { listUncelebratedBadges } from '@/database/repositories/earnedBadges';
import { useCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import type { BadgeStatus, EarnedBadge } from '@/types/badges';
import type { Badge } from '@/types/content';

/** Returns null when no badge has been earned. */
export function useLatestBadge(): Badge | null | undefined {
  return useDatabaseQuery({
    queryKey: ['latestBadge'],
    tables: ['earnedBadges'],
    read: findLatestBadge,
  });
}

export function useBadgeStatuses(): BadgeStatus[] | undefined {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['badgeStatuses', today],
    tables: [
      'earnedBadges',
      'readingProgress',
      'readingSessions',
      'quizAttempts',
      'cardReviews',
      'shareCards',
    ],
    keepsPreviousResult: true,
    read: (transaction) => listBadgeStatuses(transaction, today),
  });
}

/** Returns the next badge to celebrate, or null when there is none. */
export function usePendingCelebration(): { badge: Badge; dismiss: () => void } | null {
  const pendingRows = useDatabaseQuery({
    queryKey: ['uncelebratedBadges'],
    tables: ['earnedBadges'],
    read: listUncelebratedBadges,
  });
  const { mutate: storeDismissal } = useCommand(dismissCelebration, { tables: ['earnedBadges'] });
  // Also kept in memory, so that a slow or failed write cannot leave the dialog open.
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);

  const nextRow = pendingRows?.find((row) => !dismissedKeys.includes(getAwardKey(row)));
  const badge = nextRow && findBadge(nextRow.badgeId);
  if (!badge) return null;
  return {
    badge,
    dismiss: () => {
      setDismissedKeys([...dismissedKeys, getAwardKey(nextRow)]);
      storeDismissal(badge.id);
    },
  };
}

/** Includes `earnedAt`, because a badge that a restore removed can be earned again. */
function getAwardKey({ badgeId, earnedAt }: EarnedBadge): string {
  return `${badgeId} ${earnedAt}`;
}
