import { parseBackup } from '@/domain/backup';
import { buildBackup, buildBackupWithRow, buildRows, encodeJson } from '@/test/backup';
import { BACKUP_TABLE_NAMES } from '@/types/backup';

function parseWithCopiedRow(table: string, changes = {}) {
  const backup = buildBackup();
  backup.tables[table].push({ ...backup.tables[table][0], ...changes });
  return parseBackup(encodeJson(backup));
}

test.each(BACKUP_TABLE_NAMES)('a repeated row in %s is rejected, naming that table', (table) => {
  expect(parseWithCopiedRow(table)).toEqual({ ok: false, errorCode: 'invalid-data', table });
});

test('two collections with one name are rejected', () => {
  expect(parseWithCopiedRow('collections', { id: 'copy' }).table).toBe('collections');
});

test('collection names that differ only in case are rejected', () => {
  const backup = buildBackupWithRow('collections', { name: 'Reforms' });
  backup.tables.collections[1].name = 'REFORMS';

  expect(parseBackup(encodeJson(backup)).table).toBe('collections');
});

test('an item that is in one collection twice is rejected', () => {
  expect(parseWithCopiedRow('collectionItems', { id: 'copy' }).table).toBe('collectionItems');
});

test('two daily attempts on one date are rejected', () => {
  const backup = buildBackup({
    quizAttempts: buildRows('quizAttempts', 2, { mode: 'daily', score: 3 }),
  });

  expect(parseBackup(encodeJson(backup)).table).toBe('quizAttempts');
});

test('two timed attempts on one date are accepted', () => {
  const backup = buildBackup({ quizAttempts: buildRows('quizAttempts', 2, { mode: 'timed' }) });

  expect(parseBackup(encodeJson(backup)).ok).toBe(true);
});

test('a file without a settings row is rejected', () => {
  expect(parseBackup(encodeJson(buildBackup({ settings: [] }))).table).toBe('settings');
});

test.each([
  ['notes', 'highlightId'],
  ['collectionItems', 'collectionId'],
])('%s.%s must match a row of the file', (table, field) => {
  const backup = buildBackupWithRow(table, { [field]: 'missing' });

  expect(parseBackup(encodeJson(backup)).table).toBe(table);
});

test.each([
  ['bookmarks', 'articleId'],
  ['collectionItems', 'refId'],
  ['cardReviews', 'cardId'],
  ['shareCards', 'quoteId'],
])('%s.%s may refer to a record that no longer exists', (table, field) => {
  const backup = buildBackupWithRow(table, { [field]: 'missing' });

  expect(parseBackup(encodeJson(backup)).ok).toBe(true);
});
