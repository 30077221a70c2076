import { addDaysToDateKey, formatDate, toDateKey } from '@/utils/date';

test('a date key is the local date, not the UTC date', () => {
  expect(toDateKey(new Date('2027-07-15T00:30:00+05:30'))).toBe('2027-07-15');
});

test('adding days crosses a leap day', () => {
  expect(addDaysToDateKey('2028-02-28', 2)).toBe('2028-03-01');
});

test('a date is formatted with a Tamil month and ASCII digits', () => {
  expect(formatDate('2027-01-09')).toBe('ஜன. 9, 2027');
});
