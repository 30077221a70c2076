import { selectAnchored } from '@/domain/annotations/anchors';
import { buildEntries } from '@/domain/annotations/entries';
import { reanchorRows } from '@/domain/annotations/reanchoring';
import {
  buildAnnotationRows,
  buildBookmark,
  buildHighlight,
  buildNote,
} from '@/test/factories/annotations';

const PHRASE = 'மதிய உணவு';
const HIGHLIGHT = buildHighlight({ paragraph: 3, start: 0, end: 9, excerpt: PHRASE });
const ROWS = buildAnnotationRows({
  highlights: [HIGHLIGHT],
  notes: [buildNote({ paragraph: 3, highlightId: HIGHLIGHT.id, excerpt: PHRASE })],
});

describe('a highlight', () => {
  test('follows its phrase past an inserted paragraph and word, with its note', () => {
    const rows = reanchorRows(ROWS, ['புதிது', 'அ', 'ஆ', 'இ', 'இலவச மதிய உணவு தந்தார்']);

    expect(rows).toMatchObject({
      highlights: [{ paragraph: 4, start: 5, end: 14 }],
      notes: [{ paragraph: 4 }],
    });
  });

  test('paints nothing once its phrase is removed', () => {
    const paragraphs = ['அ', 'ஆ', 'இ', 'சீருடையும் தந்தார்'];

    const anchored = selectAnchored(reanchorRows(ROWS, paragraphs), paragraphs);

    expect(anchored).toEqual({ bookmarks: [], highlights: [], notes: [] });
  });

  test('is still listed with its note once its phrase is removed', () => {
    const article = { id: 'midday-meals', titleTa: 'திட்டம்', bodyTa: ['சீருடையும் தந்தார்'] };

    const [entry] = buildEntries(reanchorRows(ROWS, article.bodyTa), [article]);

    expect(entry).toMatchObject({
      paragraph: 0,
      passage: { text: PHRASE, isAnchored: false },
      notes: [{ text: 'முக்கியம்' }],
    });
  });

  test('moves to the nearest occurrence', () => {
    const { highlights } = reanchorRows(ROWS, [PHRASE, 'அ', 'ஆ', 'இ', PHRASE]);

    expect(highlights).toMatchObject([{ paragraph: 4 }]);
  });

  test('skips an occurrence that another highlight occupies', () => {
    const occupant = { ...HIGHLIGHT, id: 'occupant', paragraph: 4 };
    const rows = buildAnnotationRows({ highlights: [HIGHLIGHT, occupant] });

    const { highlights } = reanchorRows(rows, [PHRASE, 'அ', 'ஆ', 'இ', PHRASE]);

    expect(highlights).toEqual([occupant, { ...HIGHLIGHT, paragraph: 0 }]);
  });

  test('does not move into part of a longer word', () => {
    expect(reanchorRows(ROWS, ['மதிய உணவுத் திட்டம்']).highlights).toEqual([HIGHLIGHT]);
  });

  test('is trimmed by a newer one that overlaps it', () => {
    const createdAt = '2027-07-11T00:00:00.000Z';
    const newer = { ...HIGHLIGHT, id: 'newer', start: 5, excerpt: 'உணவு', createdAt };
    const rows = buildAnnotationRows({ highlights: [newer, HIGHLIGHT] });

    const { highlights } = reanchorRows(rows, ['அ', 'ஆ', 'இ', PHRASE]);

    expect(highlights).toEqual([{ ...HIGHLIGHT, end: 4, excerpt: 'மதிய' }, newer]);
  });
});

test('a bookmark and a paragraph note follow their opening words', () => {
  const anchor = { paragraph: 0, excerpt: PHRASE };
  const rows = buildAnnotationRows({
    bookmarks: [buildBookmark(anchor)],
    notes: [buildNote(anchor)],
  });

  expect(reanchorRows(rows, ['புதிது', 'மதிய உணவு தந்தார்'])).toMatchObject({
    bookmarks: [{ paragraph: 1 }],
    notes: [{ paragraph: 1 }],
  });
});

test('a bookmark does not move to a bookmarked paragraph', () => {
  const bookmarks = [
    buildBookmark({ id: 'first', paragraph: 0, excerpt: 'இலவச' }),
    buildBookmark({ id: 'second', paragraph: 1, excerpt: PHRASE }),
  ];

  const rows = reanchorRows(buildAnnotationRows({ bookmarks }), ['இலவச மதிய உணவு']);

  expect(rows.bookmarks).toEqual(bookmarks);
});

describe('an empty excerpt', () => {
  const rows = buildAnnotationRows({
    bookmarks: [buildBookmark({ excerpt: '' })],
    highlights: [{ ...HIGHLIGHT, excerpt: '' }],
    notes: [buildNote({ highlightId: HIGHLIGHT.id, excerpt: '' })],
  });

  test('is derived from the position', () => {
    expect(reanchorRows(rows, ['அ', 'ஆ', 'இ', 'மதிய உணவு தந்தார்'])).toMatchObject({
      bookmarks: [{ excerpt: 'மதிய உணவு தந்தார்' }],
      highlights: [{ excerpt: 'மதிய உணவு' }],
      notes: [{ excerpt: 'மதிய உணவு' }],
    });
  });

  test('stays empty when the position does not exist', () => {
    expect(reanchorRows(rows, ['அ'])).toEqual(rows);
  });
});
