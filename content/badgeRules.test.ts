import { findDuplicates, getIds, readBadges } from '@/test/contentLibrary';

const badges = readBadges();

test('there are 8 badges', () => {
  expect(badges).toHaveLength(8);
});

test('badge ids are unique', () => {
  expect(findDuplicates(getIds(badges))).toEqual([]);
});

test('badge names are unique', () => {
  expect(findDuplicates(badges.map((badge) => badge.nameTa))).toEqual([]);
});

test('no two badges share a rule and threshold', () => {
  expect(findDuplicates(badges.map((badge) => `${badge.ruleKey} ${badge.threshold}`))).toEqual([]);
});
