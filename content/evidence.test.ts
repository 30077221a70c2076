import { facts, sayings, sources } from '@/scripts/content/evidence';
import { isPublishable } from '@/scripts/content/factRules';
import { findDuplicates, findUnknownIds, getIds, readArticles } from '@/test/contentLibrary';

const citedFactIds = new Set(readArticles().flatMap((article) => article.factIds));

test('fact, saying and source ids are unique', () => {
  expect(findDuplicates(getIds([...facts, ...sayings, ...sources]))).toEqual([]);
});

test('facts and sayings cite only known sources', () => {
  const sourceIds = [...facts, ...sayings].flatMap((record) => record.sourceIds);

  expect(findUnknownIds(sourceIds, sources)).toEqual([]);
});

test('every publishable fact is cited by an article', () => {
  const publishableIds = getIds(facts.filter(isPublishable));

  expect(publishableIds.filter((id) => !citedFactIds.has(id))).toEqual([]);
});
