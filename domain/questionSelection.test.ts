import fc from 'fast-check';

import { createSeededRandom } from '@/dev/seededRandom';
import { selectDailyQuestionIds, selectTimedQuestionIds } from '@/domain/questionSelection';
import { addDaysToDateKey } from '@/utils/date';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

function buildBank(size) {
  return Array.from({ length: size }, (_, index) => `question-${index}`);
}

function collectDailyIds(bank, firstDayOffset, dayCount) {
  const dates = Array.from({ length: dayCount }, (_, index) =>
    addDaysToDateKey('2027-01-01', firstDayOffset + index),
  );
  return new Set(dates.flatMap((date) => selectDailyQuestionIds(bank, date)));
}

describe('selectDailyQuestionIds', () => {
  test('selects 5 questions', () => {
    expect(selectDailyQuestionIds(buildBank(172), '2027-07-15')).toHaveLength(5);
  });

  test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    'selects the same questions for a date in %s',
    (timeZone) => {
      const kolkataIds = selectDailyQuestionIds(buildBank(172), '2027-07-15');

      setTimeZone(timeZone);

      expect(selectDailyQuestionIds(buildBank(172), '2027-07-15')).toEqual(kolkataIds);
    },
  );

  test('repeats no question within any 30 consecutive days, wherever the bank wraps', () => {
    const property = fc.property(
      fc.integer({ min: 150, max: 200 }),
      fc.nat(4000),
      (bankSize, dayOffset) => {
        expect(collectDailyIds(buildBank(bankSize), dayOffset, 30).size).toBe(150);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('uses the whole of a bank whose size is not a multiple of 5', () => {
    expect(collectDailyIds(buildBank(172), 0, 35).size).toBe(172);
  });
});

describe('selectTimedQuestionIds', () => {
  test('selects 10 distinct questions', () => {
    const property = fc.property(fc.integer(), (seed) => {
      const ids = selectTimedQuestionIds(buildBank(12), createSeededRandom(seed));

      expect(new Set(ids).size).toBe(10);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('selects different questions for the next attempt', () => {
    const getRandom = createSeededRandom(1);
    const firstIds = selectTimedQuestionIds(buildBank(172), getRandom);

    expect(selectTimedQuestionIds(buildBank(172), getRandom)).not.toEqual(firstIds);
  });
});
