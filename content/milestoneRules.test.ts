import { getEarliestDate } from '@/domain/timeline';
import { facts, getById } from '@/scripts/content/evidence';
import { findUnsupportedFigures } from '@/scripts/content/figures';
import {
  findDuplicates,
  getIds,
  getTamilText,
  readArticles,
  readMilestones,
} from '@/test/contentLibrary';

const articles = readArticles();
const milestones = readMilestones();

describe('the timeline', () => {
  test('has at least 45 milestones', () => {
    expect(milestones.length).toBeGreaterThanOrEqual(45);
  });

  test('has unique ids', () => {
    expect(findDuplicates(getIds(milestones))).toEqual([]);
  });

  test('is in year order', () => {
    const years = milestones.map(({ year }) => year);

    expect(years).toEqual([...years].sort());
  });

  test('is in date order where the month is known', () => {
    const dates = milestones.filter(({ month }) => month).map(getEarliestDate);

    expect(dates).toEqual([...dates].sort());
  });

  test('has the order to reopen schools after he took office', () => {
    const ids = getIds(milestones.filter(({ year }) => year === 1954));

    expect(ids.slice(0, 2)).toEqual(['1954-chief-minister', '1954-schools-reopened']);
  });

  test('starts in 1903', () => {
    expect(Math.min(...milestones.map((milestone) => milestone.year))).toBe(1903);
  });
});

describe.each(milestones)('milestone $id', (milestone) => {
  test('links to an article that cites its fact', () => {
    expect(getById(articles, milestone.articleId).factIds).toContain(milestone.factId);
  });

  test("has its fact's date, to the day, month or year", () => {
    const { year, month, day } = getById(facts, milestone.factId);

    expect([
      [year, month, day],
      [year, month, null],
      [year, null, null],
    ]).toContainEqual([milestone.year, milestone.month, milestone.day]);
  });

  test('takes every figure from its fact', () => {
    const fact = getById(facts, milestone.factId);

    expect(findUnsupportedFigures(getTamilText(milestone), [fact])).toEqual([]);
  });
});
