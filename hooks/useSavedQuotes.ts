import { QUOTE_STRINGS } from '@/constants/strings/quotes';
import { useToast } from '@/context/ToastContext';
import { deleteSavedQuote } from '@/database/commands/deleteSavedQuote';
import { findSavedQuote, listSavedQuotes } from '@/database/repositories/quotes';
import { type CommandMutation, useCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { SavedQuote } from '@/types/quotes';

export function useSavedQuotes(): SavedQuote[] | undefined {
  return useDatabaseQuery({ queryKey: ['savedQuotes'], tables: ['quotes'], read: listSavedQuotes });
}

/** Returns null when `quoteId` is not the id of a saved passage. */
export function useSavedQuote(quoteId: string): SavedQuote | null | undefined {
  return useDatabaseQuery({
    queryKey: ['savedQuotes', quoteId],
    tables: ['quotes'],
    read: (transaction) => findSavedQuote(transaction, quoteId),
  });
}

/** Takes the id of a saved quote, and deletes the quote with its share cards. */
export function useDeleteSavedQuote(): CommandMutation<string> {
  const { showToast } = useToast();
  return useCommand(deleteSavedQuote, {
    tables: ['quotes', 'shareCards'],
    onSuccess: () => showToast({ message: QUOTE_STRINGS.deleted }),
  });
}
