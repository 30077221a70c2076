import { countRows, selectNumber, upsertRows } from '@/database/statements';
import type { Transaction } from '@/types/database';
import type { DateKey } from '@/types/date';
import type { CardSummary, StudyCard } from '@/types/studyCards';
import { normalizeText } from '@/utils/text';

export async function getCardSummary(
  transaction: Transaction,
  today: DateKey,
): Promise<CardSummary> {
  const cardCount = await countRows(transaction, 'studyCards');
  const dueCount = await selectNumber(
    transaction,
    'SELECT COUNT(*) FROM studyCards WHERE dueDate <= ?',
    [today],
  );
  const nextCard = await transaction.getFirstAsync<Pick<StudyCard, 'dueDate'>>(
    'SELECT dueDate FROM studyCards WHERE dueDate > ? ORDER BY dueDate LIMIT 1',
    [today],
  );
  return { cardCount, dueCount, nextDueDate: nextCard?.dueDate ?? null };
}

/** Returns the newest `limit` cards that contain `searchText` on either side. */
export function listStudyCards(
  transaction: Transaction,
  searchText: string,
  limit: number,
): Promise<StudyCard[]> {
  return transaction.getAllAsync(
    `SELECT * FROM studyCards WHERE instr(lower(front || char(10) || back), lower(?)) > 0
     ORDER BY createdAt DESC, id LIMIT ?`,
    [normalizeText(searchText), limit],
  );
}

/** Returns the cards that are due on `today`, most overdue first. */
export function listDueCards(transaction: Transaction, today: DateKey): Promise<StudyCard[]> {
  return transaction.getAllAsync(
    'SELECT * FROM studyCards WHERE dueDate <= ? ORDER BY dueDate, createdAt, id',
    [today],
  );
}

/** Returns the stored cards that share an id or a front with one of `cards`. */
export function listDuplicateCards(
  transaction: Transaction,
  cards: readonly StudyCard[],
): Promise<StudyCard[]> {
  return transaction.getAllAsync(
    `SELECT * FROM studyCards
     WHERE id IN (SELECT value FROM json_each(?)) OR front IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(cards.map(({ id }) => id)), JSON.stringify(cards.map(({ front }) => front))],
  );
}

export function findStudyCard(transaction: Transaction, cardId: string): Promise<StudyCard | null> {
  return transaction.getFirstAsync('SELECT * FROM studyCards WHERE id = ?', [cardId]);
}

export function upsertStudyCards(
  transaction: Transaction,
  cards: readonly StudyCard[],
): Promise<void> {
  return upsertRows(transaction, 'studyCards', cards);
}

/** Stores the box and dates of a card, and leaves its text unchanged. */
export async function updateCardSchedule(
  transaction: Transaction,
  { id, box, dueDate, lastReviewed }: StudyCard,
): Promise<void> {
  await transaction.runAsync(
    'UPDATE studyCards SET box = ?, dueDate = ?, lastReviewed = ? WHERE id = ?',
    [box, dueDate, lastReviewed, id],
  );
}

export async function deleteStudyCard(transaction: Transaction, cardId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM studyCards WHERE id = ?', [cardId]);
}
