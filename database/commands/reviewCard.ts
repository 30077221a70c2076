import { awardBadges } from '@/database/badges';
import { deleteCardReview, insertCardReview } from '@/database/repositories/cardReviews';
import { updateCardSchedule } from '@/database/repositories/studyCards';
import { gradeCard } from '@/domain/spacedRepetition';
import type { CommandContext } from '@/types/database';
import type { Grade, GradedCard, StudyCard } from '@/types/studyCards';
import { toDateKey } from '@/utils/date';

export function reviewCard(
  { database, now, createId }: CommandContext,
  { card, grade }: { card: StudyCard; grade: Grade },
): Promise<GradedCard> {
  const today = toDateKey(now);
  const reviewedAt = now.toISOString();
  const review = { id: createId(), cardId: card.id, grade, localDate: today, reviewedAt };
  const rescheduledCard = { ...gradeCard(card, grade, today), lastReviewed: reviewedAt };

  return database.runTransaction(async (transaction) => {
    await updateCardSchedule(transaction, rescheduledCard);
    await insertCardReview(transaction, review);
    await awardBadges(transaction, now);
    return { card, review };
  });
}

/** A badge that the review earned is kept. */
export function undoReviewCard(
  { database }: CommandContext,
  { card, review }: GradedCard,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await updateCardSchedule(transaction, card);
    await deleteCardReview(transaction, review.id);
  });
}
