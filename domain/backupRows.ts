import { secondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { QUESTION_COUNTS } from '@/domain/quiz';
import { bookmarkSchema, highlightSchema, noteSchema } from '@/types/annotations';
import type { BackupTableName, BackupTables } from '@/types/backup';
import { earnedBadgeSchema } from '@/types/badges';
import { collectionItemSchema, collectionSchema } from '@/types/collections';
import { dateKeySchema, isStorableText } from '@/types/fields';
import { quizAttemptSchema } from '@/types/quiz';
import { savedQuoteSchema, shareCardSchema } from '@/types/quotes';
import { readingProgressSchema, readingSessionSchema } from '@/types/reading';
import { DEFAULT_SETTINGS, settingsSchema } from '@/types/settings';
import { cardReviewSchema, studyCardSchema } from '@/types/studyCards';
import { toDateKey } from '@/utils/date';

const UTC_WITH_MILLISECONDS = /\.\d{3}Z$/;

/** Rewrites `2027-07-15 10:00:00+0530` as `2027-07-15T10:00:00+05:30`. */
function normalizeSeparators(dateTime: string): string {
  return dateTime.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/**
 * Normalizes a datetime to UTC with milliseconds, because queries compare datetimes as text. The
 * year bounds keep its date at four digits in every time zone.
 */
export const instantSchema = z
  .string()
  .overwrite(normalizeSeparators)
  .check(z.iso.datetime({ offset: true }))
  .transform((text) => (UTC_WITH_MILLISECONDS.test(text) ? text : new Date(text).toISOString()))
  .refine((text) => text >= '0001' && text < '9999');

/** `reanchorAnnotations` derives an empty excerpt from the row's position. */
const anchorFields = { excerpt: z.string().default(''), createdAt: instantSchema };

const ROW_SCHEMAS: { [Table in BackupTableName]: z.ZodType<BackupTables[Table][number]> } = {
  readingProgress: readingProgressSchema.extend({
    completedAt: instantSchema.nullable(),
    updatedAt: instantSchema,
  }),
  readingSessions: readingSessionSchema
    .extend({
      startedAt: instantSchema,
      // Unbounded values could overflow SQLite's SUM, which throws.
      seconds: readingSessionSchema.shape.seconds.max(secondsInDay),
      localDate: dateKeySchema.optional(),
    })
    .transform((session) => ({
      ...session,
      localDate: session.localDate ?? toDateKey(new Date(session.startedAt)),
    })),
  bookmarks: bookmarkSchema.extend(anchorFields),
  highlights: highlightSchema.extend(anchorFields).refine(({ start, end }) => end > start),
  notes: noteSchema.extend({ ...anchorFields, updatedAt: instantSchema }),
  collections: collectionSchema.extend({ createdAt: instantSchema }),
  collectionItems: collectionItemSchema,
  studyCards: studyCardSchema.extend({
    lastReviewed: instantSchema.nullable(),
    createdAt: instantSchema,
  }),
  cardReviews: cardReviewSchema
    .extend({ reviewedAt: instantSchema, localDate: dateKeySchema.optional() })
    .transform((review) => ({
      ...review,
      localDate: review.localDate ?? toDateKey(new Date(review.reviewedAt)),
    })),
  quizAttempts: quizAttemptSchema
    .extend({ finishedAt: instantSchema })
    .refine(({ mode, score }) => score <= QUESTION_COUNTS[mode]),
  earnedBadges: earnedBadgeSchema.extend({ earnedAt: instantSchema }),
  quotes: savedQuoteSchema.extend({
    createdAt: instantSchema,
    isUser: z.literal(true),
    // A saved passage is credited to its article, so it has neither a speaker nor a context.
    speakerTa: z.null().default(null),
    contextTa: z
      .string()
      .nullable()
      .default(null)
      .transform(() => null),
  }),
  shareCards: shareCardSchema.extend({ createdAt: instantSchema }),
  settings: settingsSchema.extend({
    theme: settingsSchema.shape.theme.default(DEFAULT_SETTINGS.theme),
  }),
};

/**
 * Returns the normalized rows of `table` without unknown keys, or null when `input` is not an array
 * of valid rows. It stops at the first invalid row, where `z.array` would collect every issue.
 */
export function parseRows(table: BackupTableName, input: unknown): object[] | null {
  if (!Array.isArray(input)) return null;
  const rows: object[] = [];
  for (const element of input) {
    const result = ROW_SCHEMAS[table].safeParse(element);
    if (!result.success || hasUnstorableText(result.data)) return null;
    rows.push(result.data);
  }
  return rows;
}

function hasUnstorableText(row: object): boolean {
  return Object.values(row).some((value) => typeof value === 'string' && !isStorableText(value));
}
