import { selectNumber } from '@/database/statements';
import type { Transaction } from '@/types/database';
import type { QuizMode } from '@/types/quiz';

/** Returns the highest score of `mode`, or 0 when it has no attempt. */
export function getBestScore(transaction: Transaction, mode: QuizMode): Promise<number> {
  return selectNumber(transaction, 'SELECT MAX(score) FROM quizAttempts WHERE mode = ?', [mode]);
}
