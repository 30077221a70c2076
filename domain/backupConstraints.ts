import { BACKUP_TABLE_NAMES, type BackupTableName, type BackupTables } from '@/types/backup';
import { foldText } from '@/utils/foldText';

/** The database's primary keys, unique indexes and foreign keys, as checks on valid rows. */
const CONSTRAINTS: Record<BackupTableName, (tables: BackupTables) => boolean> = {
  readingProgress: ({ readingProgress }) => areUnique(readingProgress.map((row) => row.articleId)),
  readingSessions: ({ readingSessions }) => hasUniqueIds(readingSessions),
  bookmarks: ({ bookmarks }) => hasUniqueIds(bookmarks),
  highlights: ({ highlights }) => hasUniqueIds(highlights),
  notes: ({ notes, highlights }) =>
    hasUniqueIds(notes) && hasValidReferences(notes, 'highlightId', highlights),
  collections: ({ collections }) =>
    hasUniqueIds(collections) && areUnique(collections.map((row) => foldText(row.name))),
  collectionItems: ({ collectionItems: items, collections }) =>
    hasUniqueIds(items) &&
    areUnique(items.map((row) => JSON.stringify([row.collectionId, row.kind, row.refId]))) &&
    hasValidReferences(items, 'collectionId', collections),
  studyCards: ({ studyCards }) => hasUniqueIds(studyCards),
  cardReviews: ({ cardReviews }) => hasUniqueIds(cardReviews),
  quizAttempts: ({ quizAttempts }) =>
    hasUniqueIds(quizAttempts) &&
    areUnique(quizAttempts.filter((row) => row.mode === 'daily').map((row) => row.date)),
  earnedBadges: ({ earnedBadges }) => areUnique(earnedBadges.map((row) => row.badgeId)),
  quotes: ({ quotes }) => hasUniqueIds(quotes),
  shareCards: ({ shareCards }) => hasUniqueIds(shareCards),
  settings: ({ settings }) => settings.length === 1,
};

/** Returns the first table that has a duplicate key or a broken reference. */
export function findConstraintViolation(tables: BackupTables): BackupTableName | undefined {
  return BACKUP_TABLE_NAMES.find((table) => !CONSTRAINTS[table](tables));
}

function areUnique(keys: readonly string[]): boolean {
  return new Set(keys).size === keys.length;
}

function hasUniqueIds(rows: readonly { id: string }[]): boolean {
  return areUnique(rows.map((row) => row.id));
}

/** Returns whether the `foreignKey` of each row is null or the id of one of `parentRows`. */
function hasValidReferences<Key extends string>(
  rows: readonly Record<Key, string | null>[],
  foreignKey: Key,
  parentRows: readonly { id: string }[],
): boolean {
  const validValues = new Set([null, ...parentRows.map((row) => row.id)]);
  return rows.every((row) => validValues.has(row[foreignKey]));
}
