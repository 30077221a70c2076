import { findQuoteByPassage } from '@/database/repositories/quotes';
import { insertRows } from '@/database/statements';
import type { CommandContext } from '@/types/database';
import { type Passage, passageTextSchema, type SavedQuote } from '@/types/quotes';

export type SavePassageResult =
  { ok: true; quoteId: string } | { ok: false; errorCode: 'invalid-length' };

/** Stores `passage` as a quote, or returns the id of the quote that already holds it. */
export async function savePassage(
  { database, now, createId }: CommandContext,
  { articleId, textTa }: Passage,
): Promise<SavePassageResult> {
  const parsedText = passageTextSchema.safeParse(textTa);
  if (!parsedText.success) return { ok: false, errorCode: 'invalid-length' };
  const passage = { articleId, textTa: parsedText.data };

  return database.runTransaction(async (transaction) => {
    const storedQuote = await findQuoteByPassage(transaction, passage);
    if (storedQuote) return { ok: true, quoteId: storedQuote.id };

    const quote: SavedQuote = { id: createId(), ...passage, createdAt: now.toISOString() };
    await insertRows(transaction, 'quotes', [quote]);
    return { ok: true, quoteId: quote.id };
  });
}
