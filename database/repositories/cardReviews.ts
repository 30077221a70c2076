import { insertRows } from '@/database/statements';
import type { Transaction } from '@/types/database';
import type { CardReview } from '@/types/studyCards';

export function insertCardReview(transaction: Transaction, review: CardReview): Promise<void> {
  return insertRows(transaction, 'cardReviews', [review]);
}

export async function deleteCardReview(transaction: Transaction, reviewId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM cardReviews WHERE id = ?', [reviewId]);
}
