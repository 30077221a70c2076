import { readFileSync } from 'node:fs';
import path from 'node:path';

import { restoreBackup } from '@/database/commands/restoreBackup';
import { exportBackup } from '@/database/exportBackup';
import { readBackupTables } from '@/database/repositories/backupTables';
import { parseBackup } from '@/domain/backup';
import { insertSampleData } from '@/dev/sampleData';
import { createTestDatabase, TEST_NOW, type TestDatabase } from '@/test/database';
import type { TableName } from '@/types/database';

/** An indented export of version 1.0.0. Later versions must restore it, so never edit it. */
export const SCHEMA_1_BYTES = readFileSync(path.join(__dirname, 'fixtures/backup-schema-1.json'));

export function encodeText(text: string) {
  return Uint8Array.from(Buffer.from(text));
}

export function encodeJson(value: unknown) {
  return encodeText(JSON.stringify(value));
}

export function decodeJson(bytes: Uint8Array) {
  return JSON.parse(Buffer.from(bytes).toString());
}

/** Returns a copy of the schema 1 fixture, which has rows in every table, with `tables` replaced. */
export function buildBackup(tables = {}) {
  const backup = decodeJson(SCHEMA_1_BYTES);
  return { ...backup, tables: { ...backup.tables, ...tables } };
}

/** Returns the fixture with `changes` applied to the first row of `table`. */
export function buildBackupWithRow(table: string, changes: object) {
  const backup = buildBackup();
  Object.assign(backup.tables[table][0], changes);
  return backup;
}

/** Returns `count` copies of the fixture's first row of `table`, each with its own id. */
export function buildRows(table: string, count: number, changes = {}) {
  const [row] = buildBackup().tables[table];
  return Array.from({ length: count }, (_, index) => ({ ...row, id: `row-${index}`, ...changes }));
}

/** Returns a deep copy of `value` without the properties named in `keys`. */
export function omitKeys(value: object, keys: string[]) {
  return JSON.parse(JSON.stringify(value), (key, child) =>
    keys.includes(key) ? undefined : child,
  );
}

/** Returns the fixture without the tables and fields that a file may omit. */
export function buildMinimalBackup() {
  const optionalKeys = ['cardReviews', 'excerpt', 'localDate', 'theme', 'speakerTa', 'contextTa'];
  return omitKeys(buildBackup(), optionalKeys);
}

export async function createSampleDatabase() {
  const db = await createTestDatabase();
  await db.database.runTransaction((transaction) => insertSampleData(transaction, TEST_NOW));
  await db.insertRows('shareCards', buildRows('shareCards', 2));
  return db;
}

export function parseValidBackup(bytes: Uint8Array) {
  const result = parseBackup(bytes);
  if (!result.ok) throw new Error(`parseBackup rejected the file: ${JSON.stringify(result)}`);
  return result.backup;
}

export function restoreBytes(db: TestDatabase, bytes: Uint8Array, onProgress = () => undefined) {
  return db.runCommand(restoreBackup, { backup: parseValidBackup(bytes), onProgress });
}

export async function exportBytes(db: TestDatabase) {
  const result = await exportBackup(db.database, TEST_NOW);
  if (!result.ok) throw new Error(`exportBackup failed: ${JSON.stringify(result)}`);
  return result.bytes;
}

export function readTables(db: TestDatabase) {
  return db.database.runQuery(readBackupTables);
}

/** Returns the raw rows of every table in the database, including tables that no backup holds. */
export async function dumpDatabase(db: TestDatabase) {
  const tables = await db.connection.getAllAsync<{ name: TableName }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const entries = tables.map(async ({ name }) => [name, await db.selectRows(name)]);
  return Object.fromEntries(await Promise.all(entries));
}
