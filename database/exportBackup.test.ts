import { SUBJECT } from '@/content/subject';
import { saveCollection } from '@/database/commands/saveCollection';
import {
  buildBackup,
  createSampleDatabase,
  decodeJson,
  dumpDatabase,
  exportBytes,
} from '@/test/backup';
import { createTestDatabase } from '@/test/database';

function listFieldsByTable({ tables }) {
  return Object.entries(tables).map(([table, rows]) => [table, Object.keys(rows[0]).sort()]);
}

test('the file starts with the format, the schema, the export time and the content version', async () => {
  const { tables, ...header } = decodeJson(await exportBytes(await createTestDatabase()));

  expect(header).toEqual({
    format: 'tlh-backup',
    schema: 1,
    exportedAt: '2027-07-15T04:30:00.000Z',
    contentVersion: SUBJECT.contentVersion,
  });
});

test('the file holds every table except activeQuizzes', async () => {
  const db = await createTestDatabase();

  const { tables } = decodeJson(await exportBytes(db));

  const omittedTables = Object.keys(await dumpDatabase(db)).filter((table) => !(table in tables));
  expect(omittedTables).toEqual(['activeQuizzes']);
});

test('the file omits only the internal columns', async () => {
  const db = await createSampleDatabase();

  const { tables } = decodeJson(await exportBytes(db));

  const columns = await db.connection.getAllAsync(
    'SELECT value AS tableName, name FROM json_each(?), pragma_table_info(value)',
    [JSON.stringify(Object.keys(tables))],
  );
  expect(columns.filter(({ tableName, name }) => !(name in tables[tableName][0]))).toEqual([
    { tableName: 'earnedBadges', name: 'isCelebrationPending' },
    { tableName: 'settings', name: 'id' },
  ]);
});

test('rows have exactly the fields of the released format', async () => {
  const backup = decodeJson(await exportBytes(await createSampleDatabase()));

  expect(listFieldsByTable(backup)).toEqual(listFieldsByTable(buildBackup()));
});

test('a write that starts during an export is not in the file', async () => {
  const db = await createSampleDatabase();
  const storedNotes = await db.selectRows('notes');

  const [bytes] = await Promise.all([
    exportBytes(db),
    db.database.runTransaction((transaction) => transaction.runAsync('DELETE FROM notes', [])),
  ]);

  expect(decodeJson(bytes).tables.notes).toEqual(storedNotes);
});

test('collection names that differ only in a pasted NUL do not block the export', async () => {
  const db = await createTestDatabase();
  await db.runCommand(saveCollection, { name: 'உரை' });
  await db.runCommand(saveCollection, { name: 'உரை \0' });
  await db.runCommand(saveCollection, { name: 'உரை \ufffd' });

  const { collections } = decodeJson(await exportBytes(db)).tables;

  expect(collections.map(({ name }) => name)).toEqual(['உரை', 'உரை \ufffd']);
});
