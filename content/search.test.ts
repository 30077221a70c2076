import { SEARCH_ALIASES, SEARCH_SUGGESTIONS } from '@/content/search';
import { createSearchIndex, searchArticles } from '@/domain/search';
import { parseQuery } from '@/domain/search/query';
import { findDuplicates, readArticles } from '@/test/contentLibrary';

const articles = readArticles();
const plainIndex = createSearchIndex(articles);
const aliasIndex = createSearchIndex(articles, SEARCH_ALIASES);
const terms = SEARCH_ALIASES.flatMap((alias) => alias.terms);
const targets = [...new Set(SEARCH_ALIASES.flatMap((alias) => alias.targets))];

test.each(SEARCH_SUGGESTIONS)('the suggestion %s has an exact result', (suggestion) => {
  expect(searchArticles(aliasIndex, suggestion)[0]?.isApproximate).toBe(false);
});

test.each(articles)('the title of $id finds that article first', ({ id, titleTa }) => {
  expect(searchArticles(aliasIndex, titleTa)[0]).toMatchObject({
    articleId: id,
    isApproximate: false,
  });
});

test.each(terms)('the alias %s has an exact result', (term) => {
  expect(searchArticles(aliasIndex, term)[0]?.isApproximate).toBe(false);
});

test.each(targets)('the alias target %s occurs in an article', (target) => {
  expect(searchArticles(plainIndex, target)[0]?.isApproximate).toBe(false);
});

test('each alias is written as a query is parsed', () => {
  const parsedTerms = terms.map((term) =>
    parseQuery(term)
      .map(({ text }) => text)
      .join(' '),
  );

  expect(parsedTerms).toEqual(terms);
});

test('no alias is defined twice', () => {
  expect(findDuplicates(terms)).toEqual([]);
});
