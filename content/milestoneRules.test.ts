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
