import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { ta } from 'date-fns/locale/ta';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import type { DateKey } from '@/types/date';

/** Returns the calendar date of `instant` in the device's time zone. */
export function toDateKey(instant: Date): DateKey {
  return formatISO(instant, { representation: 'date' });
}

export function addDaysToDateKey(dateKey: DateKey, dayCount: number): DateKey {
  return toDateKey(addDays(parseISO(dateKey), dayCount));
}

export function getNextMidnight(instant: Date): Date {
  return startOfDay(addDays(instant, 1));
}

/** Formats a `DateKey` or an ISO 8601 datetime in Tamil. `pattern` is a date-fns pattern. */
export function formatDate(isoText: string, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(isoText), pattern, { locale: ta });
}
