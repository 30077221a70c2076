import { findArticle } from '@/content/articles';
import { SUBJECT } from '@/content/subject';
import { updateSettings } from '@/database/commands/updateSettings';
import {
  buildBackup,
  buildBackupWithRow,
  buildMinimalBackup,
  buildRows,
  createSampleDatabase,
  dumpDatabase,
  encodeJson,
  omitKeys,
  readTables,
  restoreBytes,
  SCHEMA_1_BYTES,
} from '@/test/backup';
import { createTestDatabase } from '@/test/database';
import { BACKUP_TABLE_NAMES } from '@/types/backup';

const PARAGRAPHS = findArticle('midday-meals').bodyTa;
const ACTIVE_QUIZ = {
  mode: 'timed',
  localDate: '2027-07-15',
  questionIds: '["midday-meals-1"]',
  answers: '[]',
  startedAt: '2027-07-15T04:29:30.000Z',
};

/** Drops the fields that re-anchoring changes when the bundled content changes. */
function omitAnchorFields(tables: object) {
  return omitKeys(tables, ['paragraph', 'start', 'end', 'contentVersion']);
}

async function restoreIntoEmptyDatabase(backup: object) {
  const db = await createTestDatabase();
  await restoreBytes(db, encodeJson(backup));
  return readTables(db);
}

test('a released schema 1 file replaces every stored row', async () => {
  const db = await createSampleDatabase();

  await restoreBytes(db, SCHEMA_1_BYTES);

  expect(omitAnchorFields(await readTables(db))).toEqual(omitAnchorFields(buildBackup().tables));
});

test.each([
  ...BACKUP_TABLE_NAMES.map((table) => `INSERT INTO ${table}`),
  'DELETE FROM shareCards',
  'FROM earnedBadges ORDER BY',
  'COMMIT',
])('a failure at %s leaves every table unchanged', async (statement) => {
  const db = await createSampleDatabase();
  await db.insertRows('activeQuizzes', [ACTIVE_QUIZ]);
  await db.runCommand(updateSettings, { fontScale: 150 });
  const rowsBefore = await dumpDatabase(db);
  db.failStatements(new RegExp(statement));

  await expect(restoreBytes(db, SCHEMA_1_BYTES)).rejects.toThrow('Injected failure');

  expect(await dumpDatabase(db)).toEqual(rowsBefore);
});

test('an unfinished quiz is discarded', async () => {
  const db = await createTestDatabase();
  await db.insertRows('activeQuizzes', [ACTIVE_QUIZ]);

  await restoreBytes(db, SCHEMA_1_BYTES);

  expect(await db.selectRows('activeQuizzes')).toEqual([]);
});

test('a write that was queued earlier does not overwrite restored data', async () => {
  const db = await createTestDatabase();

  await Promise.all([
    db.runCommand(updateSettings, { fontScale: 200 }),
    restoreBytes(db, SCHEMA_1_BYTES),
  ]);

  expect(await db.selectRows('settings')).toMatchObject([{ fontScale: 120 }]);
});

test.each([
  { stored: false, inFile: true, expected: false },
  { stored: true, inFile: false, expected: false },
  { stored: true, inFile: true, expected: true },
])(
  'analyticsOptIn $stored with $inFile in the file becomes $expected',
  async ({ stored, inFile, expected }) => {
    const db = await createTestDatabase();
    await db.runCommand(updateSettings, { analyticsOptIn: stored });

    await restoreBytes(db, encodeJson(buildBackupWithRow('settings', { analyticsOptIn: inFile })));

    expect((await readTables(db)).settings[0].analyticsOptIn).toBe(expected);
  },
);

test('an omitted excerpt is derived from the position of its highlight', async () => {
  const { highlights } = await restoreIntoEmptyDatabase(buildMinimalBackup());

  expect(highlights[0].excerpt).toBe(PARAGRAPHS[5].slice(0, 89));
});

test('a highlight moves to its excerpt even if the file has the current content version', async () => {
  const excerpt = PARAGRAPHS[2];
  const backup = buildBackupWithRow('highlights', { paragraph: 5, end: excerpt.length, excerpt });
  backup.tables.settings[0].contentVersion = SUBJECT.contentVersion;

  const { highlights } = await restoreIntoEmptyDatabase(backup);

  expect(highlights[0].paragraph).toBe(2);
});

test('a row whose article is not in the content is kept', async () => {
  const backup = buildBackupWithRow('bookmarks', { articleId: 'removed-article' });

  expect((await restoreIntoEmptyDatabase(backup)).bookmarks).toEqual(backup.tables.bookmarks);
});

test('a badge that the restored rows earn is awarded', async () => {
  const backup = buildBackup({ cardReviews: buildRows('cardReviews', 50) });

  const { earnedBadges } = await restoreIntoEmptyDatabase(backup);

  expect(earnedBadges.map((row) => row.badgeId)).toContain('fifty-reviews');
});

test('a restored badge is not celebrated again', async () => {
  const db = await createTestDatabase();

  await restoreBytes(db, SCHEMA_1_BYTES);

  const badges = await db.selectRows('earnedBadges');
  expect(badges.map((row) => row.isCelebrationPending)).toEqual([0, 0, 0]);
});

test('progress advances within a large table', async () => {
  const backup = buildBackup({ cardReviews: buildRows('cardReviews', 3979) });
  const percents = new Set();

  await restoreBytes(await createTestDatabase(), encodeJson(backup), (percent) =>
    percents.add(percent),
  );

  expect([...percents]).toEqual([0, 25, 50, 75, 99, 100]);
});
