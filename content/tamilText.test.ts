import { findVariantSpellings } from '@/scripts/content/spelling';
import {
  getTamilText,
  readArticles,
  readBadges,
  readMilestones,
  readQuestions,
  readQuotes,
} from '@/test/contentLibrary';

const LATIN_OR_MARKUP = /[A-Za-z*_#`"']+/g;

describe.each([
  ...readArticles(),
  ...readMilestones(),
  ...readQuestions(),
  ...readQuotes(),
  ...readBadges(),
])('the text of $id', (record) => {
  test("uses the glossary's spelling of every name", () => {
    expect(findVariantSpellings(getTamilText(record))).toEqual([]);
  });

  test('has no Latin letters, straight quotes or Markdown', () => {
    expect(getTamilText(record).match(LATIN_OR_MARKUP)).toBeNull();
  });
});
