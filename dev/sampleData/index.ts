import { insertSampleAnnotations } from '@/dev/sampleData/annotations';
import { insertSampleReading } from '@/dev/sampleData/reading';
import { insertSampleStudy } from '@/dev/sampleData/study';
import type { Transaction } from '@/types/database';

/** Fills every table with a few days of use that end at `now`. */
export async function insertSampleData(transaction: Transaction, now: Date): Promise<void> {
  await insertSampleReading(transaction, now);
  await insertSampleAnnotations(transaction, now);
  await insertSampleStudy(transaction, now);
}
