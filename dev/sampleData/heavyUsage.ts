import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';

import { ARTICLES } from '@/content/articles';
import { QUESTIONS } from '@/content/questions';
import { insertRows } from '@/database/statements';
import { getParagraphExcerpt } from '@/domain/annotations/anchors';
import { HIGHLIGHT_COLOURS } from '@/types/annotations';
import type { SqlValue, TableName, Transaction } from '@/types/database';
import { GRADES } from '@/types/studyCards';
import { toDateKey } from '@/utils/date';
import { splitWords } from '@/utils/text';

const PARAGRAPHS = ARTICLES.flatMap(({ id, bodyTa }) =>
  bodyTa.map((text, paragraph) => ({ articleId: id, paragraph, text })),
);
const WORDS = PARAGRAPHS.flatMap(({ text, ...position }) =>
  splitWords(text).map((word) => ({
    ...position,
    ...word,
    excerpt: text.slice(word.start, word.end),
  })),
);

/**
 * Inserts `yearCount` (at most 10) years of heavy use that end at `now`. A year has 500 annotations,
 * 500 cards, 10,000 reviews, 2,000 reading sessions and 700 attempts, on random days.
 */
export async function insertHeavyUsage(
  transaction: Transaction,
  yearCount: number,
  now: Date,
  getRandom: () => number,
): Promise<void> {
  const pickInteger = (limit: number): number => Math.floor(getRandom() * limit);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    getItem(items, pickInteger(items.length));

  function insertYearlyRows(
    table: TableName,
    countPerYear: number,
    buildRow: (index: number, dateTime: string, date: string) => Record<string, SqlValue>,
  ): Promise<void> {
    const rows = Array.from({ length: countPerYear * yearCount }, (_, index) => {
      const instant = new Date(now.getTime() - pickInteger(yearCount * 365 * millisecondsInDay));
      return { id: formatId(index), ...buildRow(index, instant.toISOString(), toDateKey(instant)) };
    });
    return insertRows(transaction, table, rows);
  }

  await insertYearlyRows('highlights', 300, (index, createdAt) => ({
    ...getItem(WORDS, Math.floor((index * WORDS.length) / (300 * yearCount))),
    colour: pickItem(HIGHLIGHT_COLOURS),
    createdAt,
  }));
  await insertYearlyRows('bookmarks', 20, (index, createdAt) => ({
    ...getAnchor(index),
    createdAt,
  }));
  await insertYearlyRows('notes', 180, (index, createdAt) => ({
    ...getAnchor(index),
    highlightId: null,
    text: pickItem(QUESTIONS).explanationTa,
    createdAt,
    updatedAt: createdAt,
  }));
  await insertYearlyRows('collections', 20, (index, createdAt) => ({
    name: `தொகுப்பு ${index + 1}`,
    createdAt,
  }));
  await insertYearlyRows('collectionItems', 50, (index) => ({
    collectionId: formatId(0),
    kind: 'highlight',
    refId: formatId(index),
    position: index,
  }));
  await insertYearlyRows('quotes', 20, (index, createdAt) => {
    const { articleId, excerpt } = getAnchor(index);
    return { articleId, textTa: excerpt, createdAt };
  });
  await insertYearlyRows('studyCards', 500, (index, createdAt) => {
    const { promptTa, explanationTa, articleId } = pickItem(QUESTIONS);
    return {
      front: `${index + 1}. ${promptTa}`,
      back: explanationTa,
      articleId,
      box: 1 + pickInteger(6),
      dueDate: toDateKey(addDays(now, pickInteger(36) - 3)),
      lastReviewed: createdAt,
      createdAt,
    };
  });
  await insertYearlyRows('cardReviews', 10_000, (_index, reviewedAt, localDate) => ({
    cardId: formatId(pickInteger(500 * yearCount)),
    grade: pickItem(GRADES),
    localDate,
    reviewedAt,
  }));
  await insertYearlyRows('readingSessions', 2000, (_index, startedAt, localDate) => ({
    articleId: pickItem(ARTICLES).id,
    seconds: 20 + pickInteger(600),
    startedAt,
    localDate,
  }));
  await insertYearlyRows('quizAttempts', 700, (_index, finishedAt, date) => {
    const offset = pickInteger(QUESTIONS.length - 10);
    const questions = QUESTIONS.slice(offset, offset + 10);
    const answers = questions.map(() => pickInteger(4));
    return {
      mode: 'timed',
      date,
      questionIds: JSON.stringify(questions.map((question) => question.id)),
      answers: JSON.stringify(answers),
      score: questions.filter((question, index) => question.correctIndex === answers[index]).length,
      durationSec: 60 + pickInteger(60),
      finishedAt,
    };
  });
  await insertRows(
    transaction,
    'readingProgress',
    ARTICLES.map(({ id }) => ({
      articleId: id,
      percent: 50,
      lastParagraph: 0,
      minutesRead: 0,
      completedAt: null,
      updatedAt: now.toISOString(),
    })),
  );
}

/** Returns an id as long as those that the app creates. */
function formatId(index: number): string {
  return String(index).padStart(20, '0');
}

/** `index` wraps around. `items` must not be empty. */
function getItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function getAnchor(index: number): { articleId: string; paragraph: number; excerpt: string } {
  const { text, ...position } = getItem(PARAGRAPHS, index);
  return { ...position, excerpt: getParagraphExcerpt(text) };
}
