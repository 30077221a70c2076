import { findStudyCard, upsertStudyCards } from '@/database/repositories/studyCards';
import { createStudyCard } from '@/domain/spacedRepetition';
import type { CommandContext } from '@/types/database';
import { type CardDraft, cardDraftSchema } from '@/types/studyCards';

export interface SaveCardInput {
  /** Omitted for a new card. */
  cardId?: string;
  draft: CardDraft;
}

/** An edited card keeps its box and dueDate. */
export function saveCard(
  { database, now, createId }: CommandContext,
  { cardId = createId(), draft }: SaveCardInput,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const validDraft = cardDraftSchema.parse(draft);
    const stored = await findStudyCard(transaction, cardId);
    const card = stored ? { ...stored, ...validDraft } : createStudyCard(cardId, validDraft, now);
    await upsertStudyCards(transaction, [card]);
  });
}
