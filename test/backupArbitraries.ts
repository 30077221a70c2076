import fc from 'fast-check';

import { ARTICLES } from '@/content/articles';
import { BADGES } from '@/content/badges';
import { SUBJECT } from '@/content/subject';
import { HIGHLIGHT_COLOURS } from '@/types/annotations';
import { THEME_PREFERENCES } from '@/types/settings';
import { GRADES } from '@/types/studyCards';
import { foldText } from '@/utils/foldText';
import { normalizeText, splitWords } from '@/utils/text';

const TEXT_FRAGMENTS = ['கல்வி', 'கோ', 'ஸ்ரீ', '👩‍🏫', '"', '\\', "');--", '\n', '\u2028', '\ufeff'];

const text = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...TEXT_FRAGMENTS),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    ),
  })
  .map(normalizeText)
  .filter((value) => value !== '');
const dateTime = fc
  .date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((value) => value.toISOString());
const date = dateTime.map((value) => value.slice(0, 10));
const articleId = fc.constantFrom('removed-article', ...ARTICLES.map((article) => article.id));

/** One word of a bundled article, or of an article that the content no longer has. */
const word = fc
  .tuple(fc.constantFrom(...ARTICLES), fc.nat(), fc.nat(), fc.boolean())
  .map(([article, paragraphSeed, wordSeed, isRemoved]) => {
    const paragraph = paragraphSeed % article.bodyTa.length;
    const words = splitWords(article.bodyTa[paragraph]);
    const { start, end } = words[wordSeed % words.length];
    const excerpt = article.bodyTa[paragraph].slice(start, end);
    return {
      articleId: isRemoved ? 'removed-article' : article.id,
      paragraph,
      excerpt,
      start,
      end,
    };
  });
const paragraphAnchor = word.map(({ start, end, ...anchor }) => anchor);

/** Generates rows that have a unique id, `fields`, and the fields of `base`. */
function generateRows(fields, { base = fc.constant({}), getUniqueKey = (row) => row } = {}) {
  const row = fc
    .tuple(fc.record({ id: text, ...fields }), base)
    .map((parts) => Object.assign({}, ...parts));
  return fc
    .uniqueArray(row, { selector: getUniqueKey, maxLength: 5 })
    .map((rows) => rows.map((value, index) => ({ ...value, id: `${value.id}-${index}` })));
}

const independentTables = fc.record({
  readingProgress: fc.uniqueArray(
    fc.record({
      articleId,
      percent: fc.double({ min: 0, max: 100, noNaN: true }),
      lastParagraph: fc.nat(),
      minutesRead: fc.nat().map((seconds) => seconds / 60),
      completedAt: fc.option(dateTime),
      updatedAt: dateTime,
    }),
    { selector: (row) => row.articleId },
  ),
  readingSessions: generateRows({
    articleId,
    startedAt: dateTime,
    seconds: fc.nat(1800),
    localDate: date,
  }),
  bookmarks: generateRows(
    { createdAt: dateTime },
    { base: paragraphAnchor, getUniqueKey: (row) => `${row.articleId} ${row.paragraph}` },
  ),
  highlights: generateRows(
    { colour: fc.constantFrom(...HIGHLIGHT_COLOURS), createdAt: dateTime },
    { base: word, getUniqueKey: (row) => `${row.articleId} ${row.paragraph} ${row.start}` },
  ),
  collections: generateRows(
    { name: text, createdAt: dateTime },
    { getUniqueKey: (row) => foldText(row.name) },
  ),
  studyCards: generateRows({
    front: text,
    back: text,
    articleId: fc.option(articleId),
    box: fc.integer({ min: 1, max: 6 }),
    dueDate: date,
    lastReviewed: fc.option(dateTime),
    createdAt: dateTime,
  }),
  cardReviews: generateRows({
    cardId: text,
    grade: fc.constantFrom(...GRADES),
    localDate: date,
    reviewedAt: dateTime,
  }),
  quizAttempts: generateRows(
    {
      mode: fc.constantFrom('daily', 'timed'),
      date,
      questionIds: fc.array(text).map(JSON.stringify),
      answers: fc.array(fc.integer({ min: -1, max: 3 })).map(JSON.stringify),
      score: fc.nat(5),
      durationSec: fc.nat(),
      finishedAt: dateTime,
    },
    { getUniqueKey: (row) => `${row.mode} ${row.date}` },
  ),
  earnedBadges: fc.uniqueArray(
    fc.record({
      badgeId: fc.constantFrom('removed-badge', ...BADGES.map((badge) => badge.id)),
      earnedAt: dateTime,
    }),
    { selector: (row) => row.badgeId },
  ),
  quotes: generateRows({ textTa: text, articleId: fc.option(articleId), createdAt: dateTime }),
  shareCards: generateRows({
    quoteId: text,
    background: fc.nat(5),
    fontSize: fc.integer({ min: 1, max: 99 }),
    align: fc.constantFrom('left', 'center', 'right'),
    imagePath: text,
    createdAt: dateTime,
  }),
  settings: fc.tuple(
    fc.record({
      id: fc.constant(1),
      fontScale: fc.integer({ min: 100, max: 200 }),
      theme: fc.constantFrom(...THEME_PREFERENCES),
      highContrast: fc.nat(1),
      reducedMotion: fc.nat(1),
      ttsRate: fc.double({ min: 0.75, max: 1.5, noNaN: true }),
      ttsVoice: fc.option(text),
      analyticsOptIn: fc.constant(0),
      contentVersion: fc.constant(SUBJECT.contentVersion),
    }),
  ),
});

function generateNotes(highlights) {
  const highlightAnchors = highlights.map(({ id, articleId, paragraph, excerpt }) =>
    fc.constant({ articleId, paragraph, excerpt, highlightId: id }),
  );
  const base = fc.oneof(
    paragraphAnchor.map((anchor) => ({ ...anchor, highlightId: null })),
    ...highlightAnchors,
  );
  return generateRows({ text, createdAt: dateTime, updatedAt: dateTime }, { base });
}

function generateCollectionItems(collections, highlights) {
  if (collections.length === 0) return fc.constant([]);
  const base = fc.oneof(
    articleId.map((refId) => ({ kind: 'article', refId })),
    ...highlights.map(({ id }) => fc.constant({ kind: 'highlight', refId: id })),
  );
  return generateRows(
    { collectionId: fc.constantFrom(...collections.map(({ id }) => id)), position: fc.nat() },
    { base, getUniqueKey: (row) => JSON.stringify([row.collectionId, row.refId]) },
  );
}

/** Raw rows for every table that a backup holds, in an order that satisfies the foreign keys. */
export const storedTablesArbitrary = independentTables.chain((tables) =>
  fc
    .record({
      notes: generateNotes(tables.highlights),
      collectionItems: generateCollectionItems(tables.collections, tables.highlights),
    })
    .map((dependentTables) => ({ ...tables, ...dependentTables })),
);
