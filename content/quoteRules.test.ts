import { getById, sayings } from '@/scripts/content/evidence';
import { extractFigures } from '@/scripts/content/figures';
import {
  findDuplicates,
  getIds,
  getTamilText,
  readArticles,
  readQuotes,
} from '@/test/contentLibrary';

/** "It is said", or a retelling by the textbook. */
const ATTRIBUTION_MARKER = /கூறப்படுகிறது|சொல்லப்படுகிறது|பாடநூல்/;

const articleIds = getIds(readArticles());
const quotes = readQuotes();

describe('the quotes', () => {
  test('number at least 24', () => {
    expect(quotes.length).toBeGreaterThanOrEqual(24);
  });

  test('include at least 15 by Kamaraj', () => {
    const ownQuotes = quotes.filter(
      (quote) => getById(sayings, quote.sayingId).speaker === 'K. Kamaraj',
    );

    expect(ownQuotes.length).toBeGreaterThanOrEqual(15);
  });

  test('have unique ids', () => {
    expect(findDuplicates(getIds(quotes))).toEqual([]);
  });

  test('use each saying at most once', () => {
    expect(findDuplicates(quotes.map((quote) => quote.sayingId))).toEqual([]);
  });

  test('say in the context when a saying is only attributed', () => {
    const unmarkedQuotes = quotes
      .filter((quote) => getById(sayings, quote.sayingId).status === 'attributed')
      .filter((quote) => !ATTRIBUTION_MARKER.test(quote.contextTa));

    expect(getIds(unmarkedQuotes)).toEqual([]);
  });
});

describe.each(quotes)('quote $id', (quote) => {
  test('links to a known article or to none', () => {
    expect([...articleIds, null]).toContain(quote.articleId);
  });

  test('names Kamaraj as the speaker exactly when its saying does', () => {
    const { speaker } = getById(sayings, quote.sayingId);

    expect(quote.speakerTa === 'காமராசர்').toBe(speaker === 'K. Kamaraj');
  });

  test('has no quotation marks', () => {
    expect(quote.textTa).not.toMatch(/["'‘’“”]/);
  });

  test('is credited as a thought', () => {
    expect(quote.creditTa).toMatch(/ கருத்து$/);
  });

  test('takes every figure from its saying', () => {
    const { paraphrase, context } = getById(sayings, quote.sayingId);

    expect(extractFigures(`${paraphrase} ${context}`)).toEqual(
      expect.arrayContaining(extractFigures(getTamilText(quote))),
    );
  });
});
