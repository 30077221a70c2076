import { facts, getById } from '@/scripts/content/evidence';
import { findUnsupportedFigures } from '@/scripts/content/figures';

test.each([
  ['a year in the statement', '1903இல்', 'F001'],
  ['a year in the date', '1919இல்', 'F036'],
  ['a figure in the note', '240 கிலோமீட்டர்', 'F054'],
  ['a number that the fact spells out', '6 வயது', 'F021'],
  ['a figure with Indian grouping', '2,07,000 ஏக்கர்', 'F115'],
  ['the end of an abbreviated year range', '1957இல்', 'F188'],
])('%s is supported', (_, text, factId) => {
  expect(findUnsupportedFigures(text, [getById(facts, factId)])).toEqual([]);
});

test('a year that the fact lacks is reported', () => {
  expect(findUnsupportedFigures('1904 ஜூலை 15', [getById(facts, 'F001')])).toEqual([1904]);
});

test("a substring of the fact's figure is reported", () => {
  expect(findUnsupportedFigures('190 பேர்', [getById(facts, 'F001')])).toEqual([190]);
});
