import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { ReadingSession } from '@/types/reading';
import { getNextMidnight, toDateKey } from '@/utils/date';
import { clamp } from '@/utils/number';

/** The reading time with which a calendar day counts towards a streak. */
export const READING_DAY_MIN_SECONDS = 60;
const SESSION_MAX_SECONDS = 30 * 60;

/**
 * Returns the rows for uninterrupted foreground reading from `startedAt` to `now`: capped at 30
 * minutes in total, and split at local midnight. Ids are deterministic, so a later call for the
 * same `startedAt` updates the same rows.
 */
export function buildReadingSessions(
  articleId: string,
  startedAt: Date,
  now: Date,
): ReadingSession[] {
  const midnight = getNextMidnight(startedAt);
  const totalSeconds = clamp(differenceInSeconds(now, startedAt), 0, SESSION_MAX_SECONDS);
  const firstDaySeconds = Math.min(totalSeconds, differenceInSeconds(midnight, startedAt));
  return [
    { start: startedAt, seconds: firstDaySeconds },
    { start: midnight, seconds: totalSeconds - firstDaySeconds },
  ]
    .filter(({ seconds }) => seconds > 0)
    .map(({ start, seconds }) => ({
      id: `${articleId}-${start.getTime().toString(36)}`,
      articleId,
      startedAt: start.toISOString(),
      seconds,
      localDate: toDateKey(start),
    }));
}
