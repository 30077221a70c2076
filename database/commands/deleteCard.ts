import { deleteStudyCard, upsertStudyCards } from '@/database/repositories/studyCards';
import type { CommandContext } from '@/types/database';
import type { StudyCard } from '@/types/studyCards';

/** The card's reviews are kept, because reports and a badge count them. */
export function deleteCard({ database }: CommandContext, card: StudyCard): Promise<void> {
  return database.runTransaction((transaction) => deleteStudyCard(transaction, card.id));
}

export function undoDeleteCard({ database }: CommandContext, card: StudyCard): Promise<void> {
  return database.runTransaction((transaction) => upsertStudyCards(transaction, [card]));
}
