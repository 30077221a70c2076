import {
  countRangeDays,
  createDateRange,
  getRecentRange,
  listRangeDates,
} from '@/domain/dateRange';

test('the last 30 days include today', () => {
  expect(getRecentRange('2027-01-09', 30)).toEqual({
    firstDate: '2026-12-11',
    lastDate: '2027-01-09',
  });
});

test.each([
  ['2027-07-01', '2027-07-09'],
  ['2027-07-09', '2027-07-01'],
])('a range from %s and %s starts at the earlier date', (date, otherDate) => {
  expect(createDateRange(date, otherDate)).toEqual({
    firstDate: '2027-07-01',
    lastDate: '2027-07-09',
  });
});

test('a range of one date has one day', () => {
  expect(countRangeDays({ firstDate: '2027-07-15', lastDate: '2027-07-15' })).toBe(1);
});

test('a range lists the leap day', () => {
  expect(listRangeDates({ firstDate: '2028-02-28', lastDate: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test('a day that daylight saving shortens counts as a whole day', () => {
  setTimeZone('America/Toronto');

  expect(countRangeDays({ firstDate: '2027-03-13', lastDate: '2027-03-15' })).toBe(3);
});
