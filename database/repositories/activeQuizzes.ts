import { parseQuizRow, type QuizRow, serializeQuiz } from '@/database/quizRows';
import { upsertRows } from '@/database/statements';
import type { Transaction } from '@/types/database';
import type { ActiveQuiz, QuizMode } from '@/types/quiz';

export async function findActiveQuiz(
  transaction: Transaction,
  mode: QuizMode,
): Promise<ActiveQuiz | null> {
  const row = await transaction.getFirstAsync<QuizRow<ActiveQuiz>>(
    'SELECT * FROM activeQuizzes WHERE mode = ?',
    [mode],
  );
  return row && parseQuizRow(row);
}

export function upsertActiveQuiz(transaction: Transaction, quiz: ActiveQuiz): Promise<void> {
  return upsertRows(transaction, 'activeQuizzes', [serializeQuiz(quiz)]);
}

export async function deleteActiveQuiz(transaction: Transaction, mode: QuizMode): Promise<void> {
  await transaction.runAsync('DELETE FROM activeQuizzes WHERE mode = ?', [mode]);
}
