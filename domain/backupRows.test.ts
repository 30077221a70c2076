import { parseBackup } from '@/domain/backup';
import {
  buildBackup,
  buildBackupWithRow,
  buildMinimalBackup,
  encodeJson,
  parseValidBackup,
} from '@/test/backup';
import { BACKUP_TABLE_NAMES } from '@/types/backup';

const REQUIRED_TABLES = BACKUP_TABLE_NAMES.filter((table) => table !== 'cardReviews');

function parseFirstRow(table: string, changes: object) {
  return parseValidBackup(encodeJson(buildBackupWithRow(table, changes))).tables[table][0];
}

test.each(REQUIRED_TABLES)('a file without %s is rejected, naming that table', (table) => {
  const bytes = encodeJson(buildBackup({ [table]: undefined }));

  expect(parseBackup(bytes)).toEqual({ ok: false, errorCode: 'invalid-data', table });
});

test.each([[null], [{}], [[null]]])('a table whose value is %j is rejected', (cardReviews) => {
  expect(parseBackup(encodeJson(buildBackup({ cardReviews }))).table).toBe('cardReviews');
});

test.each([
  ['readingProgress', { percent: 100.5 }],
  ['readingSessions', { seconds: -1 }],
  ['readingSessions', { seconds: 86_401 }],
  ['bookmarks', { paragraph: 1.5 }],
  ['bookmarks', { id: 'a\0b' }],
  ['bookmarks', { createdAt: '2027-07-15T10:00:00' }],
  ['bookmarks', { createdAt: '2027-02-30T10:00:00Z' }],
  ['bookmarks', { createdAt: '9999-12-31T23:00:00-05:00' }],
  ['highlights', { start: 5, end: 5 }],
  ['highlights', { colour: 'red' }],
  ['notes', { text: ' ' }],
  ['notes', { excerpt: 'க\ud83d' }],
  ['collections', { name: 'க'.repeat(41) }],
  ['collectionItems', { kind: 'note' }],
  ['studyCards', { box: 7 }],
  ['cardReviews', { grade: 'easy' }],
  ['quizAttempts', { mode: 'daily', score: 6 }],
  ['quizAttempts', { answers: '[0]' }],
  ['earnedBadges', { earnedAt: null }],
  ['quotes', { isUser: false }],
  ['quotes', { speakerTa: 'தலைவர்' }],
  ['shareCards', { background: 6 }],
  ['settings', { highContrast: 1 }],
])('a row of %s with %j is rejected, naming that table', (table, changes) => {
  const bytes = encodeJson(buildBackupWithRow(table, changes));

  expect(parseBackup(bytes)).toEqual({ ok: false, errorCode: 'invalid-data', table });
});

test('omitted optional tables and fields get their defaults', () => {
  expect(parseValidBackup(encodeJson(buildMinimalBackup())).tables).toMatchObject({
    cardReviews: [],
    bookmarks: [{ excerpt: '' }],
    quotes: [{ speakerTa: null, contextTa: null }],
    settings: [{ theme: 'system' }],
  });
});

test.each([
  ['readingSessions', 'startedAt'],
  ['cardReviews', 'reviewedAt'],
])('an omitted localDate in %s is the local date of %s', (table, field) => {
  const row = parseFirstRow(table, { [field]: '2027-07-14T19:00:00Z', localDate: undefined });

  expect(row.localDate).toBe('2027-07-15');
});

test('a localDate recorded in another time zone is kept', () => {
  const changes = { startedAt: '2027-07-14T19:00:00Z', localDate: '2027-07-14' };

  expect(parseFirstRow('readingSessions', changes).localDate).toBe('2027-07-14');
});

test.each([
  '2027-07-15T04:30:00Z',
  '2027-07-15T10:00:00+05:30',
  '2027-07-15T10:00:00+0530',
  '2027-07-15 04:30:00Z',
  '2027-07-14T21:30:00.000-07:00',
  '2027-07-15T04:30:00.000123Z',
])('the datetime %s is normalized to UTC with milliseconds', (createdAt) => {
  expect(parseFirstRow('notes', { createdAt }).createdAt).toBe('2027-07-15T04:30:00.000Z');
});

test('every datetime field accepts an offset', () => {
  const text = JSON.stringify(buildBackup()).replaceAll('.000Z', '+00:00');

  expect(parseValidBackup(Buffer.from(text))).toEqual(buildBackup());
});

test('a length limit counts grapheme clusters', () => {
  const text = 'கூ'.repeat(2000);

  expect(parseFirstRow('notes', { text }).text).toBe(text);
});

test.each([
  ['a NUL', 'அ\0ஆ', 'அ\ufffdஆ'],
  ['a lone surrogate', 'அ\ud83dஆ😀', 'அ\ufffdஆ😀'],
])('%s in typed text becomes U+FFFD, so the text after it is stored', (_name, text, expected) => {
  expect(parseFirstRow('notes', { text }).text).toBe(expected);
});
