import type { Bookmark, Highlight, Note } from '@/types/annotations';
import type { EarnedBadge } from '@/types/badges';
import type { Collection, CollectionItem } from '@/types/collections';
import type { QuizAttempt } from '@/types/quiz';
import type { SavedQuote, ShareCard } from '@/types/quotes';
import type { ReadingProgress, ReadingSession } from '@/types/reading';
import type { Settings } from '@/types/settings';
import type { CardReview, StudyCard } from '@/types/studyCards';

export const BACKUP_MAX_MEGABYTES = 50;
export const BACKUP_MAX_BYTES = BACKUP_MAX_MEGABYTES * 1024 * 1024;

/** In insertion order: each table follows the tables that its foreign keys reference. */
export const BACKUP_TABLE_NAMES = [
  'readingProgress',
  'readingSessions',
  'bookmarks',
  'highlights',
  'notes',
  'collections',
  'collectionItems',
  'studyCards',
  'cardReviews',
  'quizAttempts',
  'earnedBadges',
  'quotes',
  'shareCards',
  'settings',
] as const;
export type BackupTableName = (typeof BACKUP_TABLE_NAMES)[number];

export interface BackupTables {
  readingProgress: ReadingProgress[];
  readingSessions: ReadingSession[];
  bookmarks: Bookmark[];
  highlights: Highlight[];
  notes: Note[];
  collections: Collection[];
  collectionItems: CollectionItem[];
  studyCards: StudyCard[];
  cardReviews: CardReview[];
  quizAttempts: QuizAttempt[];
  earnedBadges: EarnedBadge[];
  quotes: (SavedQuote & { isUser: true; speakerTa: null; contextTa: null })[];
  shareCards: ShareCard[];
  settings: [Settings];
}

export interface Backup {
  format: 'tlh-backup';
  schema: number;
  exportedAt: string;
  contentVersion: number;
  tables: BackupTables;
}

export type BackupError =
  | { errorCode: 'invalid-json' | 'wrong-format' | 'newer-schema' | 'too-large' }
  /** `table` is null when the invalid value is outside every table. */
  | { errorCode: 'invalid-data'; table: BackupTableName | null };

export type BackupFailure = { ok: false } & BackupError;

export type RowCounts = Record<BackupTableName, number>;
