import { ARTICLES } from '@/content/articles';
import { QUESTIONS } from '@/content/questions';
import { getIds, readArticles, readQuestions } from '@/test/contentLibrary';

test('the app bundles every article file', () => {
  expect(getIds(ARTICLES).sort()).toEqual(getIds(readArticles()).sort());
});

test('the app bundles every question file', () => {
  expect(getIds(QUESTIONS).sort()).toEqual(getIds(readQuestions()).sort());
});
