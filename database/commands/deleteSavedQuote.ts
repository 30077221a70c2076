import { deleteQuoteRow } from '@/database/repositories/quotes';
import { deleteShareCards } from '@/database/repositories/shareCards';
import type { CommandContext } from '@/types/database';

export function deleteSavedQuote({ database }: CommandContext, quoteId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteShareCards(transaction, quoteId);
    await deleteQuoteRow(transaction, quoteId);
  });
}
