import type { IconName } from '@/components/Icon';
import type { BackupTableName } from '@/types/backup';

interface CountedTable {
  table: BackupTableName;
  icon: IconName;
}

/** The tables whose row count means something to a user, in display order. */
export const COUNTED_TABLES: readonly CountedTable[] = [
  { table: 'notes', icon: 'create-outline' },
  { table: 'highlights', icon: 'color-fill-outline' },
  { table: 'bookmarks', icon: 'bookmark-outline' },
  { table: 'collections', icon: 'folder-open-outline' },
  { table: 'studyCards', icon: 'albums-outline' },
  { table: 'cardReviews', icon: 'repeat-outline' },
  { table: 'readingProgress', icon: 'book-outline' },
  { table: 'quizAttempts', icon: 'help-circle-outline' },
  { table: 'earnedBadges', icon: 'ribbon-outline' },
  { table: 'quotes', icon: 'chatbox-ellipses-outline' },
  { table: 'shareCards', icon: 'image-outline' },
];
