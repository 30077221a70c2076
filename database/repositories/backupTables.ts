import { parseQuizRow, type QuizRow, serializeQuiz } from '@/database/quizRows';
import { getSettings, upsertSettings } from '@/database/repositories/settings';
import { insertRows } from '@/database/statements';
import {
  BACKUP_TABLE_NAMES,
  type BackupTableName,
  type BackupTables,
  type RowCounts,
} from '@/types/backup';
import type { SqlValue, Transaction } from '@/types/database';
import type { QuizAttempt } from '@/types/quiz';
import type { SavedQuote } from '@/types/quotes';
import { sum } from '@/utils/number';

const ROWS_PER_PROGRESS_REPORT = 1000;

export async function countStoredRows(transaction: Transaction): Promise<RowCounts> {
  const columns = BACKUP_TABLE_NAMES.map((table) => `(SELECT COUNT(*) FROM ${table}) AS ${table}`);
  return (await transaction.getFirstAsync(`SELECT ${columns.join(', ')}`, [])) as RowCounts;
}

/** Returns rows in insertion order, which lists use to break ties. */
export async function readBackupTables(transaction: Transaction): Promise<BackupTables> {
  function selectRows<Row>(table: BackupTableName, columns = '*'): Promise<Row[]> {
    return transaction.getAllAsync(`SELECT ${columns} FROM ${table} ORDER BY rowid`, []);
  }
  return {
    readingProgress: await selectRows('readingProgress'),
    readingSessions: await selectRows('readingSessions'),
    bookmarks: await selectRows('bookmarks'),
    highlights: await selectRows('highlights'),
    notes: await selectRows('notes'),
    collections: await selectRows('collections'),
    collectionItems: await selectRows('collectionItems'),
    studyCards: await selectRows('studyCards'),
    cardReviews: await selectRows('cardReviews'),
    quizAttempts: (await selectRows<QuizRow<QuizAttempt>>('quizAttempts')).map(parseQuizRow),
    earnedBadges: await selectRows('earnedBadges', 'badgeId, earnedAt'),
    quotes: (await selectRows<SavedQuote>('quotes')).map((row) => ({
      ...row,
      isUser: true,
      speakerTa: null,
      contextTa: null,
    })),
    shareCards: await selectRows('shareCards'),
    settings: [await getSettings(transaction)],
  };
}

/** Replaces every stored row. `onProgress` receives the percentage of rows written. */
export async function replaceBackupTables(
  transaction: Transaction,
  tables: BackupTables,
  onProgress: (percent: number) => void,
): Promise<void> {
  const rowsByTable = toStoredRows(tables);
  const tableNames = BACKUP_TABLE_NAMES.filter((table) => table !== 'settings');
  const totalCount = sum(tableNames.map((table) => rowsByTable[table].length));
  let writtenCount = 0;

  for (const table of ['activeQuizzes', ...tableNames]) {
    await transaction.runAsync(`DELETE FROM ${table}`, []);
  }
  for (const table of tableNames) {
    const rows = rowsByTable[table];
    for (let offset = 0; offset < rows.length; offset += ROWS_PER_PROGRESS_REPORT) {
      const batch = rows.slice(offset, offset + ROWS_PER_PROGRESS_REPORT);
      await insertRows(transaction, table, batch);
      writtenCount += batch.length;
      onProgress(Math.floor((100 * writtenCount) / totalCount));
    }
  }
  await upsertSettings(transaction, tables.settings[0]);
}

function toStoredRows(
  tables: BackupTables,
): Record<Exclude<BackupTableName, 'settings'>, Record<string, SqlValue>[]> {
  return {
    ...tables,
    quizAttempts: tables.quizAttempts.map(serializeQuiz),
    quotes: tables.quotes.map(({ isUser, speakerTa, contextTa, ...savedQuote }) => savedQuote),
  };
}
