import { Mutex } from 'async-mutex';

import { MIGRATIONS } from '@/database/migrations';
import { selectNumber } from '@/database/statements';
import type { Database, SqlConnection } from '@/types/database';

type OpenErrorCode = 'open-failed' | 'newer-schema';
export type OpenResult = { ok: true; database: Database } | { ok: false; errorCode: OpenErrorCode };

/** Opens and migrates the database. A failure closes the connection and deletes nothing. */
export async function openDatabase(
  openConnection: () => Promise<SqlConnection>,
  migrations: readonly string[] = MIGRATIONS,
): Promise<OpenResult> {
  let connection: SqlConnection | undefined;
  try {
    connection = await openConnection();
    const storedVersion = await selectNumber(connection, 'PRAGMA user_version');
    if (storedVersion > migrations.length) {
      await connection.closeAsync();
      return { ok: false, errorCode: 'newer-schema' };
    }
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    if (storedVersion < migrations.length) {
      await applyMigrations(connection, migrations, storedVersion);
    }
    return { ok: true, database: createDatabase(connection) };
  } catch (error) {
    console.error('Failed to open the database', error);
    await connection?.closeAsync().catch(console.error);
    return { ok: false, errorCode: 'open-failed' };
  }
}

function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
  storedVersion: number,
): Promise<void> {
  return runAtomically(connection, async () => {
    for (const script of migrations.slice(storedVersion)) {
      await connection.execAsync(script);
    }
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

// expo-sqlite's withTransactionAsync admits concurrent statements into the transaction, and its
// exclusive variant opens a second connection with foreign keys off. One mutex avoids both.
function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return {
    runQuery: (task) => mutex.runExclusive(() => task(connection)),
    runTransaction: (task) =>
      mutex.runExclusive(() => runAtomically(connection, () => task(connection))),
  };
}

async function runAtomically<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK would mask `error`.
    await connection.execAsync('ROLLBACK').catch(console.error);
    throw error;
  }
}
