import type { Milestone, Subject } from '@/types/content';
import type { DateKey } from '@/types/date';

export interface Decade {
  startYear: number;
  milestones: Milestone[];
}

/** Ages in completed years. They are equal when the date determines the age. */
export interface AgeRange {
  minimum: number;
  maximum: number;
}

type PartialDate = Pick<Milestone, 'year' | 'month' | 'day'>;

/** `milestones` must be in date order. A decade without a milestone is omitted. */
export function groupByDecade(milestones: readonly Milestone[]): Decade[] {
  const getStartYear = ({ year }: Milestone): number => year - (year % 10);
  return [...new Set(milestones.map(getStartYear))].map((startYear) => ({
    startYear,
    milestones: milestones.filter((milestone) => getStartYear(milestone) === startYear),
  }));
}

/** Returns the first date that a date with an unknown month or day can stand for. */
export function getEarliestDate({ year, month, day }: PartialDate): DateKey {
  return buildDateKey(year, month ?? 1, day ?? 1);
}

/** Returns null when `date` may lie before the subject's first birthday or after `deathDate`. */
export function getAgeRange(
  date: PartialDate,
  { birthDate, deathDate }: Pick<Subject, 'birthDate' | 'deathDate'>,
): AgeRange | null {
  // Keys are only compared, so day 31 is an upper bound in every month.
  const latestDate = buildDateKey(date.year, date.month ?? 12, date.day ?? 31);
  const minimum = countCompletedYears(birthDate, getEarliestDate(date));
  if (minimum < 1 || latestDate > deathDate) return null;
  return { minimum, maximum: countCompletedYears(birthDate, latestDate) };
}

function buildDateKey(year: number, month: number, day: number): DateKey {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function countCompletedYears(startDate: DateKey, endDate: DateKey): number {
  const yearDifference = Number(endDate.slice(0, 4)) - Number(startDate.slice(0, 4));
  const isBeforeAnniversary = endDate.slice(5) < startDate.slice(5);
  return isBeforeAnniversary ? yearDifference - 1 : yearDifference;
}
