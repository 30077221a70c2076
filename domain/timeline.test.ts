import { differenceInYears } from 'date-fns/differenceInYears';
import fc from 'fast-check';

import { MILESTONES } from '@/content/milestones';
import { getAgeRange, groupByDecade } from '@/domain/timeline';

const LIFESPAN = { birthDate: '1903-07-15', deathDate: '1975-10-02' };

describe('getAgeRange', () => {
  test.each([
    ['the day before a birthday', 1954, 7, 14, 50, 50],
    ['a birthday', 1954, 7, 15, 51, 51],
    ['a month before the birthday', 1954, 6, null, 50, 50],
    ['a month after the birthday', 1954, 8, null, 51, 51],
    ['the month of the birthday', 1954, 7, null, 50, 51],
    ['a year without a month', 1954, null, null, 50, 51],
    ['deathDate', 1975, 10, 2, 72, 72],
  ])('gives the possible ages for %s', (_name, year, month, day, minimum, maximum) => {
    expect(getAgeRange({ year, month, day }, LIFESPAN)).toEqual({ minimum, maximum });
  });

  test.each([
    ['birthDate', 1903, 7, 15],
    ['a date before birthDate', 1885, 12, 28],
    ['the day after deathDate', 1975, 10, 3],
    ['a year that extends past deathDate', 1975, null, null],
  ])('is null for %s', (_name, year, month, day) => {
    expect(getAgeRange({ year, month, day }, LIFESPAN)).toBeNull();
  });

  test('contains the true age whichever parts of the date are unknown', () => {
    const dates = fc.date({
      min: new Date(1905, 0, 1),
      max: new Date(1974, 11, 31),
      noInvalidDate: true,
    });
    const unknownParts = fc.constantFrom({}, { day: null }, { month: null, day: null });

    fc.assert(
      fc.property(dates, unknownParts, (date, overrides) => {
        const parts = { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
        const { minimum, maximum } = getAgeRange({ ...parts, ...overrides }, LIFESPAN);

        expect([minimum, maximum]).toContain(differenceInYears(date, new Date(1903, 6, 15)));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test('groupByDecade splits at multiples of 10 and omits empty decades', () => {
  const milestones = [1903, 1909, 1910, 1935].map((year) => ({ ...MILESTONES[0], year }));

  expect(groupByDecade(milestones)).toMatchObject([
    { startYear: 1900, milestones: [{ year: 1903 }, { year: 1909 }] },
    { startYear: 1910, milestones: [{ year: 1910 }] },
    { startYear: 1930, milestones: [{ year: 1935 }] },
  ]);
});
