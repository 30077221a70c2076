import { z } from 'zod';

import type { DateKey } from '@/types/date';
import { dateKeySchema, dateTimeSchema, idSchema, indexSchema } from '@/types/fields';

export const readingProgressSchema = z.object({
  articleId: idSchema,
  /** The furthest point reached. It never falls. */
  percent: z.number().min(0).max(100),
  /** The current position. */
  lastParagraph: indexSchema,
  minutesRead: z.number().nonnegative(),
  completedAt: dateTimeSchema.nullable(),
  updatedAt: dateTimeSchema,
});
export type ReadingProgress = z.infer<typeof readingProgressSchema>;

export type ReadingPosition = Pick<ReadingProgress, 'percent' | 'lastParagraph'>;

export const readingSessionSchema = z.object({
  id: idSchema,
  articleId: idSchema,
  startedAt: dateTimeSchema,
  seconds: z.int().nonnegative(),
  /** The date in the time zone of recording, so that travel does not rewrite a streak. */
  localDate: dateKeySchema,
});
export type ReadingSession = z.infer<typeof readingSessionSchema>;

export interface ReadingStreak {
  dayCount: number;
  /** The last seven days, ending today. */
  recentDays: { date: DateKey; isReadingDay: boolean }[];
}
