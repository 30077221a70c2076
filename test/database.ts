import { createCommandContext } from '@/database/commandContext';
import { openDatabase } from '@/database/openDatabase';
import { insertRows } from '@/database/statements';
import { interceptStatements } from '@/dev/interceptStatements';
import { createSeededRandom } from '@/dev/seededRandom';
import { openSqlJsConnection } from '@/test/sqlJsConnection';
import type { Command, SqlValue, TableName } from '@/types/database';

/** The instant at which every test starts: 10:00 on 15 July 2027 in Asia/Kolkata. */
export const TEST_NOW = new Date('2027-07-15T10:00:00+05:30');

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Runs the production migrations on real SQLite. */
export async function createTestDatabase() {
  let beforeStatement: (sql: string) => void | Promise<void> = () => undefined;
  const sqlite = await openSqlJsConnection();
  const connection = interceptStatements(sqlite, (sql) => beforeStatement(sql));
  const result = await openDatabase(async () => connection);
  if (!result.ok) throw new Error(`Cannot open the test database: ${result.errorCode}`);
  const { database } = result;
  const getRandom = createSeededRandom(1);

  return {
    connection,
    database,
    getRandom,
    runCommand: <Input, Result>(command: Command<Input, Result>, input: Input, now = TEST_NOW) =>
      command(createCommandContext(database, now, getRandom), input),
    insertRows: (table: TableName, rows: Record<string, SqlValue>[]) =>
      insertRows(sqlite, table, rows),
    /** Returns the stored rows in insertion order. */
    selectRows: (table: TableName) =>
      sqlite.getAllAsync<Record<string, SqlValue>>(`SELECT * FROM ${table} ORDER BY rowid`, []),
    /** Makes every later statement that matches `pattern` throw. */
    failStatements(pattern: RegExp) {
      beforeStatement = (sql) => {
        if (pattern.test(sql)) throw new Error(`Injected failure for ${pattern}`);
      };
    },
    delayStatements(pattern: RegExp, delayMs: number) {
      beforeStatement = async (sql) => {
        if (pattern.test(sql)) await new Promise((resolve) => setTimeout(resolve, delayMs));
      };
    },
    clearFaults() {
      beforeStatement = () => undefined;
    },
  };
}
