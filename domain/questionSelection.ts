import { millisecondsInDay } from 'date-fns/constants';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { QUESTION_COUNTS } from '@/domain/quiz';
import type { DateKey } from '@/types/date';

/** An arbitrary constant. Changing it changes the questions of every date. */
const DAILY_SHUFFLE_SEED = 73_939_133;

function shuffleIds(ids: readonly string[], getRandom: () => number): string[] {
  return ids
    .map((id) => ({ id, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ id }) => id);
}

/**
 * Returns the question ids of `date`. Consecutive dates take consecutive slices of one circular
 * shuffle, so a question recurs only after every other one. A new shuffle for each pass could
 * repeat a question on the next day.
 */
export function selectDailyQuestionIds(bankIds: readonly string[], date: DateKey): string[] {
  const generator = xoroshiro128plus(DAILY_SHUFFLE_SEED);
  const shuffledIds = shuffleIds(bankIds, () => uniformFloat64(generator));
  // A date without a time parses as UTC midnight, so the index is the same in every time zone.
  const dayIndex = Date.parse(date) / millisecondsInDay;
  const offset = (dayIndex * QUESTION_COUNTS.daily) % shuffledIds.length;
  const rotatedIds = [...shuffledIds.slice(offset), ...shuffledIds.slice(0, offset)];
  return rotatedIds.slice(0, QUESTION_COUNTS.daily);
}

/** `getRandom` returns a number in [0, 1). */
export function selectTimedQuestionIds(
  bankIds: readonly string[],
  getRandom: () => number,
): string[] {
  return shuffleIds(bankIds, getRandom).slice(0, QUESTION_COUNTS.timed);
}
