import {
  formatSourceTitle,
  getReadMinutes,
  getSourceTitles,
} from '@/scripts/content/derivedFields';
import { getById, sources } from '@/scripts/content/evidence';

test.each([
  [90, 1],
  [91, 2],
])('%i words have a readMinutes of %i', (wordCount, expected) => {
  expect(getReadMinutes(['கல்வி '.repeat(wordCount)])).toBe(expected);
});

test('a title loses its bracketed remark', () => {
  expect(formatSourceTitle(getById(sources, 'S130'))).toBe('வலைப்பதிவு, காமராசரை நினைப்போம்');
});

test('a statute keeps the brackets in its name', () => {
  expect(formatSourceTitle(getById(sources, 'S182'))).toBe(
    'Tamil Nadu Cultivating Tenants (Payment of Fair Rent) Act, 1956',
  );
});

test('two parts of one work are listed once', () => {
  expect(getSourceTitles(['F031'])).toEqual(['Wikipedia, K. Kamaraj']);
});

test('a newspaper is listed before a party profile', () => {
  expect(getSourceTitles(['F082', 'F068'])).toEqual([
    'The Hindu, Conservation of Kamaraj memorial houses on cards',
    'Indian National Congress, past presidents: K. Kamaraj',
  ]);
});

test('an unknown fact id is named in the error', () => {
  expect(() => getSourceTitles(['F000'])).toThrow('F000');
});
