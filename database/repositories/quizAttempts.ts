import { parseQuizRow, type QuizRow, serializeQuiz } from '@/database/quizRows';
import { insertRows, selectNumber } from '@/database/statements';
import type { SqlValue, Transaction } from '@/types/database';
import type { DateKey } from '@/types/date';
import type { QuizAttempt, QuizMode } from '@/types/quiz';

/** Returns the highest score of `mode`, or 0 when it has no attempt. */
export function getBestScore(transaction: Transaction, mode: QuizMode): Promise<number> {
  return selectNumber(transaction, 'SELECT MAX(score) FROM quizAttempts WHERE mode = ?', [mode]);
}

async function selectAttempt(
  transaction: Transaction,
  sql: string,
  parameters: SqlValue[],
): Promise<QuizAttempt | null> {
  const row = await transaction.getFirstAsync<QuizRow<QuizAttempt>>(sql, parameters);
  return row && parseQuizRow(row);
}

export function findAttempt(transaction: Transaction, id: string): Promise<QuizAttempt | null> {
  return selectAttempt(transaction, 'SELECT * FROM quizAttempts WHERE id = ?', [id]);
}

export function findDailyAttempt(
  transaction: Transaction,
  date: DateKey,
): Promise<QuizAttempt | null> {
  const sql = "SELECT * FROM quizAttempts WHERE mode = 'daily' AND date = ?";
  return selectAttempt(transaction, sql, [date]);
}

/** Returns the attempt of `mode` that was stored last, whatever the clock read at the time. */
export function findLastAttempt(
  transaction: Transaction,
  mode: QuizMode,
): Promise<QuizAttempt | null> {
  // With the index on mode, SQLite would sort every attempt instead of scanning back from the end.
  const sql = 'SELECT * FROM quizAttempts NOT INDEXED WHERE mode = ? ORDER BY rowid DESC LIMIT 1';
  return selectAttempt(transaction, sql, [mode]);
}

/** Returns at most `limit` attempts, latest first. */
export async function listRecentAttempts(
  transaction: Transaction,
  limit: number,
): Promise<QuizAttempt[]> {
  const rows = await transaction.getAllAsync<QuizRow<QuizAttempt>>(
    'SELECT * FROM quizAttempts ORDER BY date DESC, finishedAt DESC LIMIT ?',
    [limit],
  );
  return rows.map(parseQuizRow);
}

export function insertAttempt(transaction: Transaction, attempt: QuizAttempt): Promise<void> {
  return insertRows(transaction, 'quizAttempts', [serializeQuiz(attempt)]);
}
