import { listContentFiles } from '@/scripts/content/contentFiles';
import { countWords, getDerivedFields } from '@/scripts/content/derivedFields';
import { facts, getById } from '@/scripts/content/evidence';
import { isPublishable } from '@/scripts/content/factRules';
import { findUnsupportedFigures } from '@/scripts/content/figures';
import {
  findDuplicates,
  findUnknownIds,
  getIds,
  getTamilText,
  readArticles,
  readCategories,
} from '@/test/contentLibrary';

/** A full stop after an initial, which is one letter or a vowel and a consonant, ends no sentence. */
const SENTENCE_BOUNDARY = /(?<=[.?!])(?<!(?:^|[\s.])(?:\p{L}\p{M}?|[எஆ]\p{L}\u0BCD)\.)\s+/u;

const articles = readArticles();
const categories = readCategories();

describe('the library', () => {
  test('has at least 25 articles', () => {
    expect(articles.length).toBeGreaterThanOrEqual(25);
  });

  test('has at least 7,000 words', () => {
    const text = articles.flatMap((article) => article.bodyTa).join(' ');

    expect(countWords(text)).toBeGreaterThanOrEqual(7000);
  });

  test('has five categories in order', () => {
    expect(categories.map((category) => category.order)).toEqual([1, 2, 3, 4, 5]);
  });

  test('names each article file after its id', () => {
    expect(listContentFiles('articles')).toEqual(articles.map(({ id }) => `articles/${id}.json`));
  });

  test('gives each article its own cover', () => {
    expect(findDuplicates(articles.map((article) => article.cover))).toEqual([]);
  });

  test('gives each article its own title', () => {
    expect(findDuplicates(articles.map((article) => article.titleTa))).toEqual([]);
  });

  test('repeats no sentence across articles', () => {
    const sentences = articles.flatMap(({ summaryTa, bodyTa, keyPointsTa }) => {
      const passages = [summaryTa, ...bodyTa, ...keyPointsTa];
      return [...new Set(passages.flatMap((passage) => passage.split(SENTENCE_BOUNDARY)))];
    });

    expect(findDuplicates(sentences)).toEqual([]);
  });
});

describe.each(categories)('category $id', (category) => {
  const orders = articles
    .filter((article) => article.categoryId === category.id)
    .map((article) => article.order);

  test('has at least 4 articles', () => {
    expect(orders.length).toBeGreaterThanOrEqual(4);
  });

  test('numbers its articles consecutively from 1', () => {
    expect(new Set(orders)).toEqual(new Set(orders.map((_, index) => index + 1)));
  });
});

describe.each(articles)('article $id', (article) => {
  test('belongs to a known category', () => {
    expect(getIds(categories)).toContain(article.categoryId);
  });

  test('cites only known, publishable facts', () => {
    expect(findUnknownIds(article.factIds, facts.filter(isPublishable))).toEqual([]);
  });

  test('has 250 to 500 words', () => {
    const wordCount = countWords(article.bodyTa.join(' '));

    expect(wordCount).toBeGreaterThanOrEqual(250);
    expect(wordCount).toBeLessThanOrEqual(500);
  });

  test('has 25 to 60 words in each paragraph', () => {
    const paragraphs = article.bodyTa.map((text, index) => ({
      index,
      wordCount: countWords(text),
    }));

    expect(paragraphs.filter(({ wordCount }) => wordCount < 25 || wordCount > 60)).toEqual([]);
  });

  test('has a one-sentence summary', () => {
    expect(article.summaryTa.split(SENTENCE_BOUNDARY)).toHaveLength(1);
  });

  test('has the derived fields that content:sync writes', () => {
    expect(article).toMatchObject(getDerivedFields(article));
  });

  test('takes every figure from a cited fact', () => {
    const citedFacts = article.factIds.map((factId) => getById(facts, factId));

    expect(findUnsupportedFigures(getTamilText(article), citedFacts)).toEqual([]);
  });
});
