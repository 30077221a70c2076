import { subDays } from 'date-fns/subDays';

import { findArticle } from '@/content/articles';
import { insertRows } from '@/database/statements';
import type { Bookmark, Highlight, Note } from '@/types/annotations';
import type { Collection, CollectionItem } from '@/types/collections';
import type { Transaction } from '@/types/database';
import type { SavedQuote } from '@/types/quotes';

type Passage = Pick<Highlight, 'articleId' | 'paragraph' | 'excerpt' | 'createdAt'>;

/** Returns the first sentence of a paragraph. */
function getPassage(articleId: string, paragraph: number, createdAt: Date): Passage {
  const excerpt = findArticle(articleId)?.bodyTa[paragraph]?.match(/^.{30,}?[.?](?= |$)/)?.[0];
  if (!excerpt) throw new Error(`Article ${articleId} has no paragraph ${paragraph}`);
  return { articleId, paragraph, excerpt, createdAt: createdAt.toISOString() };
}

function buildHighlight(id: string, passage: Passage, colour: Highlight['colour']): Highlight {
  return { id, ...passage, start: 0, end: passage.excerpt.length, colour };
}

function buildNote(id: string, passage: Passage, highlightId: string | null, text: string): Note {
  return { id, ...passage, highlightId, text, updatedAt: passage.createdAt };
}

export async function insertSampleAnnotations(transaction: Transaction, now: Date): Promise<void> {
  const meals = getPassage('midday-meals', 5, now);
  const schools = getPassage('reopening-schools', 2, subDays(now, 1));
  const birth = getPassage('birth-in-virudhupatti', 0, subDays(now, 3));

  await insertRows(transaction, 'highlights', [
    buildHighlight('meals', meals, 'yellow'),
    buildHighlight('schools', schools, 'blue'),
    buildHighlight('birth', birth, 'green'),
    buildHighlight('values', getPassage('simple-life', 1, subDays(now, 2)), 'pink'),
  ]);
  await insertRows(transaction, 'notes', [
    buildNote('speech', meals, 'meals', 'பேச்சுப் போட்டியை இதில் தொடங்கலாம்'),
    buildNote(
      'exam',
      getPassage('midday-meals', 6, subDays(now, 2)),
      null,
      'ஆசிரியரிடம் கேட்க வேண்டும்',
    ),
  ]);
  await insertRows<Bookmark>(transaction, 'bookmarks', [
    { id: 'meals', ...getPassage('midday-meals', 5, subDays(now, 1)) },
  ]);
  await insertRows<Collection>(transaction, 'collections', [
    { id: 'speech', name: 'ஜூலை 15 பேச்சு', createdAt: schools.createdAt },
    { id: 'exam', name: 'தேர்வுக்கு', createdAt: birth.createdAt },
  ]);
  await insertRows<CollectionItem>(transaction, 'collectionItems', [
    { id: '1', collectionId: 'speech', kind: 'article', refId: 'midday-meals', position: 0 },
    { id: '2', collectionId: 'speech', kind: 'highlight', refId: 'meals', position: 1 },
    { id: '3', collectionId: 'speech', kind: 'highlight', refId: 'schools', position: 2 },
  ]);
  await insertRows<SavedQuote>(transaction, 'quotes', [
    { id: 'meals', textTa: meals.excerpt, articleId: meals.articleId, createdAt: meals.createdAt },
  ]);
}
