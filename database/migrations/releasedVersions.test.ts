import { readFileSync } from 'node:fs';

import { openDatabase } from '@/database/openDatabase';
import { readBackupTables } from '@/database/repositories/backupTables';
import { parseValidBackup, SCHEMA_1_BYTES } from '@/test/backup';
import { createTestDatabase } from '@/test/database';
import { openSqlJsConnection } from '@/test/sqlJsConnection';

async function openVersion1Database() {
  const connection = await openSqlJsConnection();
  await connection.execAsync(readFileSync('test/fixtures/database-version-1.sql', 'utf8'));
  await openDatabase(async () => connection);
  return connection;
}

async function listSchema(connection) {
  const rows = await connection.getAllAsync('SELECT sql FROM sqlite_schema ORDER BY name', []);
  return rows.map(({ sql }) => sql?.replace(/\s+/g, ' '));
}

test('a version 1 database opens with every row', async () => {
  const connection = await openVersion1Database();

  expect(await readBackupTables(connection)).toEqual(parseValidBackup(SCHEMA_1_BYTES).tables);
});

test('a version 1 database is migrated to the schema of a fresh install', async () => {
  const freshDatabase = await createTestDatabase();

  const connection = await openVersion1Database();

  expect(await listSchema(connection)).toEqual(await listSchema(freshDatabase.connection));
});
