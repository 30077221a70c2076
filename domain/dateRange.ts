import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { DateKey } from '@/types/date';
import type { DateRange } from '@/types/report';
import { addDaysToDateKey } from '@/utils/date';

/** Returns the range between two dates, given in either order. */
export function createDateRange(date: DateKey, otherDate: DateKey): DateRange {
  return date <= otherDate
    ? { firstDate: date, lastDate: otherDate }
    : { firstDate: otherDate, lastDate: date };
}

/** Returns the `dayCount` days that end with `today`. */
export function getRecentRange(today: DateKey, dayCount: number): DateRange {
  return { firstDate: addDaysToDateKey(today, 1 - dayCount), lastDate: today };
}

export function countRangeDays({ firstDate, lastDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate)) + 1;
}

export function listRangeDates(range: DateRange): DateKey[] {
  return Array.from({ length: countRangeDays(range) }, (_, index) =>
    addDaysToDateKey(range.firstDate, index),
  );
}

export function isDateInRange(date: DateKey, { firstDate, lastDate }: DateRange): boolean {
  return firstDate <= date && date <= lastDate;
}
