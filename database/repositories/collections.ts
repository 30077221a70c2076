import type { Collection } from '@/types/collections';
import type { Transaction } from '@/types/database';

export function listCollections(transaction: Transaction): Promise<Collection[]> {
  return transaction.getAllAsync('SELECT * FROM collections', []);
}
