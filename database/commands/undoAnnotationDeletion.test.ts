import { addHighlight } from '@/database/commands/addHighlight';
import { deleteAnnotation } from '@/database/commands/deleteAnnotation';
import { deleteCollection } from '@/database/commands/deleteCollection';
import { setCollectionMembership } from '@/database/commands/setCollectionMembership';
import { toggleBookmark } from '@/database/commands/toggleBookmark';
import { undoAnnotationDeletion } from '@/database/commands/undoAnnotationDeletion';
import {
  createAnnotatedDatabase,
  selectAnnotationTables,
  selectOrderedRefIds,
} from '@/test/annotations';
import type { TestDatabase } from '@/test/database';
import {
  buildBookmark,
  buildHighlight,
  buildNote,
  locateWords,
} from '@/test/factories/annotations';
import {
  buildArticleItem,
  buildCollection,
  buildHighlightItem,
} from '@/test/factories/collections';

const HIGHLIGHT = { kind: 'highlight', id: 'highlight-1' } as const;

let db: TestDatabase;

beforeEach(async () => {
  db = await createAnnotatedDatabase({
    bookmarks: [buildBookmark()],
    highlights: [buildHighlight()],
    notes: [buildNote({ highlightId: 'highlight-1' })],
    collections: [buildCollection()],
    collectionItems: [buildArticleItem('kingmaker', 0), buildHighlightItem({ position: 1 })],
  });
});

test('deleting a highlight deletes its note and its collection item', async () => {
  await db.runCommand(deleteAnnotation, HIGHLIGHT);

  expect(await selectAnnotationTables(db)).toMatchObject({
    highlights: [],
    notes: [],
    collectionItems: [{ refId: 'kingmaker' }],
  });
});

test('deleting an annotation again returns nothing to undo', async () => {
  await db.runCommand(deleteAnnotation, HIGHLIGHT);

  expect(await db.runCommand(deleteAnnotation, HIGHLIGHT)).toBeNull();
});

test.each(['bookmark', 'highlight', 'note'] as const)(
  'undo restores the rows of a %s',
  async (kind) => {
    const expected = await selectAnnotationTables(db);
    const deletion = await db.runCommand(deleteAnnotation, { kind, id: `${kind}-1` });

    await db.runCommand(undoAnnotationDeletion, deletion);

    expect(await selectAnnotationTables(db)).toEqual(expected);
  },
);

test('a restored highlight trims one that was added since', async () => {
  const deletion = await db.runCommand(deleteAnnotation, HIGHLIGHT);
  await db.runCommand(addHighlight, { ...locateWords(2, 6), colour: 'pink' });

  await db.runCommand(undoAnnotationDeletion, deletion);

  expect(await db.selectRows('highlights')).toMatchObject([
    { ...locateWords(4, 6), colour: 'pink' },
    { ...locateWords(1, 3), colour: 'yellow' },
  ]);
});

test('a restored item precedes one that has taken its position', async () => {
  const deletion = await db.runCommand(deleteAnnotation, HIGHLIGHT);
  await db.runCommand(setCollectionMembership, {
    collectionId: 'collection-1',
    kind: 'article',
    refId: 'memorials',
    isMember: true,
  });

  await db.runCommand(undoAnnotationDeletion, deletion);

  expect(await selectOrderedRefIds(db)).toEqual(['kingmaker', 'highlight-1', 'memorials']);
});

test('undo skips the item of a deleted collection', async () => {
  const deletion = await db.runCommand(deleteAnnotation, HIGHLIGHT);
  await db.runCommand(deleteCollection, 'collection-1');

  await db.runCommand(undoAnnotationDeletion, deletion);

  expect(await selectAnnotationTables(db)).toMatchObject({
    highlights: [{ id: 'highlight-1' }],
    collectionItems: [],
  });
});

test('undo skips a bookmark whose paragraph was bookmarked again', async () => {
  const deletion = await db.runCommand(deleteAnnotation, { kind: 'bookmark', id: 'bookmark-1' });
  await db.runCommand(toggleBookmark, { articleId: 'midday-meals', paragraph: 3 });

  await db.runCommand(undoAnnotationDeletion, deletion);

  expect(await db.selectRows('bookmarks')).toHaveLength(1);
});

test('a restored note whose highlight is gone attaches to the paragraph', async () => {
  const deletion = await db.runCommand(deleteAnnotation, { kind: 'note', id: 'note-1' });
  await db.runCommand(deleteAnnotation, HIGHLIGHT);

  await db.runCommand(undoAnnotationDeletion, deletion);

  expect(await db.selectRows('notes')).toEqual([buildNote({ highlightId: null })]);
});
