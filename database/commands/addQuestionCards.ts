import { listDuplicateCards, upsertStudyCards } from '@/database/repositories/studyCards';
import { buildQuestionDraft } from '@/domain/cardDrafts';
import { createStudyCard } from '@/domain/spacedRepetition';
import type { QuizQuestion } from '@/types/content';
import type { CommandContext } from '@/types/database';

/** A card takes its question's id, so it is recognized as a duplicate even after an edit. */
export function addQuestionCards(
  { database, now }: CommandContext,
  questions: readonly QuizQuestion[],
): Promise<{ addedCount: number }> {
  return database.runTransaction(async (transaction) => {
    const cards = questions.map((question) =>
      createStudyCard(question.id, buildQuestionDraft(question), now),
    );
    const duplicates = await listDuplicateCards(transaction, cards);
    const newCards = cards.filter(
      (card) => !duplicates.some(({ id, front }) => id === card.id || front === card.front),
    );
    await upsertStudyCards(transaction, newCards);
    return { addedCount: newCards.length };
  });
}
