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

interface Celebration {
  badge: Badge;
  /** Closes the celebration until the next launch. */
  postpone: () => void;
  /** Closes the celebration permanently. */
  dismiss: () => void;
}

/** Returns the next badge to celebrate, or null when there is none. */
export function usePendingCelebration(): Celebration | null {
  const pendingRows = useDatabaseQuery({
    queryKey: ['uncelebratedBadges'],
    tables: ['earnedBadges'],
    read: listUncelebratedBadges,
  });
  const { mutate: storeDismissal } = useCommand(dismissCelebration, { tables: ['earnedBadges'] });
  // Also kept in memory, so that a slow or failed write cannot leave the dialog open.
  const [closedKeys, setClosedKeys] = useState<string[]>([]);

  const nextRow = pendingRows?.find((row) => !closedKeys.includes(getAwardKey(row)));
  const badge = nextRow && findBadge(nextRow.badgeId);
  if (!badge) return null;

  const postpone = (): void => setClosedKeys([...closedKeys, getAwardKey(nextRow)]);
  return {
    badge,
    postpone,
    dismiss: () => {
      postpone();
      storeDismissal(badge.id);
    },
  };
}

/** Includes `earnedAt`, because a badge that a restore removed can be earned again. */
function getAwardKey({ badgeId, earnedAt }: EarnedBadge): string {
  return `${badgeId} ${earnedAt}`;
}
