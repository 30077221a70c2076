import { ARTICLES } from '@/content/articles';
import { buildEntries } from '@/domain/annotations/entries';
import { filterEntries } from '@/domain/annotations/filtering';
import { buildBookmark, buildHighlight, buildNote } from '@/test/factories/annotations';
import type { AnnotationFilter } from '@/types/annotations';

const ENTRIES = buildEntries(
  {
    bookmarks: [
      buildBookmark({
        id: 'bookmark',
        articleId: 'kingmaker',
        createdAt: '2027-07-01T00:00:00.000Z',
      }),
    ],
    highlights: [buildHighlight({ id: 'highlight' })],
    notes: [
      buildNote({ id: 'linked', highlightId: 'highlight', text: 'Speech போட்டி' }),
      buildNote({
        id: 'unlinked',
        paragraph: 9,
        text: '100% (சரி)',
        createdAt: '2027-07-12T00:00:00.000Z',
      }),
    ],
  },
  ARTICLES,
);

function listMatchingIds(filter: Partial<AnnotationFilter>) {
  const matches = filterEntries(ENTRIES, { kind: 'all', articleId: null, query: '', ...filter });
  return matches.map((entry) => entry.id);
}

test.each([
  ['all', ['unlinked', 'highlight', 'bookmark']],
  ['bookmark', ['bookmark']],
  ['highlight', ['highlight']],
  ['note', ['unlinked', 'linked']],
] as const)('kind %s lists %j, newest first', (kind, expected) => {
  expect(listMatchingIds({ kind })).toEqual(expected);
});

test('articleId keeps the entries of one article', () => {
  expect(listMatchingIds({ articleId: 'kingmaker' })).toEqual(['bookmark']);
});

test.each([
  ['another case', 'sPEECH', ['highlight']],
  ['a decomposed vowel sign', 'போட்டி'.normalize('NFD'), ['highlight']],
  ['words of the note and the passage', ' speech  வழங்கும் ', ['highlight']],
  ['the article title', 'உணவுத் திட்டம்', ['unlinked', 'highlight']],
  ['pattern characters as text', '% (', ['unlinked']],
])('a query matches %s', (_, query, expected) => {
  expect(listMatchingIds({ query })).toEqual(expected);
});

test('a query with one absent word matches nothing', () => {
  expect(listMatchingIds({ query: 'speech கப்பல்' })).toEqual([]);
});
