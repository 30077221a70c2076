import { type ExportedCard, recordShareCard } from '@/database/commands/recordShareCard';
import { findLatestCardStyle } from '@/database/repositories/shareCards';
import { useAnalytics } from '@/hooks/useAnalytics';
import { type CommandMutation, useCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { CardStyle } from '@/types/quotes';

/** Returns null for a quote that has no share card. */
export function useLatestCardStyle(quoteId: string): CardStyle | null | undefined {
  return useDatabaseQuery({
    queryKey: ['latestCardStyle', quoteId],
    tables: ['shareCards'],
    read: (transaction) => findLatestCardStyle(transaction, quoteId),
  });
}

export function useRecordShareCard(): CommandMutation<ExportedCard> {
  const analytics = useAnalytics();
  return useCommand(recordShareCard, {
    tables: ['shareCards', 'earnedBadges'],
    onSuccess: (_result, { background }) => analytics.track('share_card_created', { background }),
  });
}
