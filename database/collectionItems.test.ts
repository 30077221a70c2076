import { findCollectionDetail, listCollectionSummaries } from '@/database/collectionQueries';
import { deleteAnnotation } from '@/database/commands/deleteAnnotation';
import { deleteCollection } from '@/database/commands/deleteCollection';
import { moveCollectionItem } from '@/database/commands/moveCollectionItem';
import { removeCollectionItem } from '@/database/commands/removeCollectionItem';
import { setCollectionMembership } from '@/database/commands/setCollectionMembership';
import { undoCollectionItemRemoval } from '@/database/commands/undoCollectionItemRemoval';
import { createAnnotatedDatabase, selectOrderedRefIds } from '@/test/annotations';
import type { TestDatabase } from '@/test/database';
import { buildHighlight } from '@/test/factories/annotations';
import {
  buildArticleItem,
  buildCollection,
  buildHighlightItem,
} from '@/test/factories/collections';

const ARTICLE_ITEM = buildArticleItem('kingmaker', 1);
const HIGHLIGHT_ITEM = buildHighlightItem({ position: 3 });

let db: TestDatabase;

beforeEach(async () => {
  db = await createAnnotatedDatabase({
    highlights: [buildHighlight(), buildHighlight({ id: 'hidden', articleId: 'missing' })],
    collections: [buildCollection()],
    collectionItems: [
      HIGHLIGHT_ITEM,
      buildHighlightItem({ id: 'item-2', refId: 'hidden', position: 2 }),
      ARTICLE_ITEM,
      buildArticleItem('missing', 0),
    ],
  });
});

describe('the items of a missing article', () => {
  test('are left out of the summary', async () => {
    expect(await db.database.runQuery(listCollectionSummaries)).toMatchObject([
      { itemCount: 2, firstArticleId: 'kingmaker' },
    ]);
  });

  test('are not listed', async () => {
    const { entries } = await findCollectionDetail(db.connection, 'collection-1');

    expect(entries.map((entry) => entry.item)).toEqual([ARTICLE_ITEM, HIGHLIGHT_ITEM]);
  });

  test('are passed over by a move', async () => {
    await db.runCommand(moveCollectionItem, { item: HIGHLIGHT_ITEM, direction: 'up' });

    expect(await selectOrderedRefIds(db)).toEqual([
      'missing',
      'highlight-1',
      'hidden',
      'kingmaker',
    ]);
  });
});

test.each([
  { item: ARTICLE_ITEM, direction: 'up' },
  { item: HIGHLIGHT_ITEM, direction: 'down' },
] as const)('a move $direction past the end changes nothing', async (move) => {
  await db.runCommand(moveCollectionItem, move);

  expect(await selectOrderedRefIds(db)).toEqual(['missing', 'kingmaker', 'hidden', 'highlight-1']);
});

test('adding a member again changes nothing', async () => {
  await db.runCommand(setCollectionMembership, { ...ARTICLE_ITEM, isMember: true });

  expect(await selectOrderedRefIds(db)).toEqual(['missing', 'kingmaker', 'hidden', 'highlight-1']);
});

describe('undoing a removal', () => {
  beforeEach(() => db.runCommand(removeCollectionItem, HIGHLIGHT_ITEM));

  test('does not duplicate an item that was added again', async () => {
    await db.runCommand(setCollectionMembership, { ...HIGHLIGHT_ITEM, isMember: true });

    await db.runCommand(undoCollectionItemRemoval, HIGHLIGHT_ITEM);

    expect(await selectOrderedRefIds(db)).toEqual([
      'missing',
      'kingmaker',
      'hidden',
      'highlight-1',
    ]);
  });

  test('skips a deleted highlight', async () => {
    await db.runCommand(deleteAnnotation, { kind: 'highlight', id: 'highlight-1' });

    await db.runCommand(undoCollectionItemRemoval, HIGHLIGHT_ITEM);

    expect(await selectOrderedRefIds(db)).toEqual(['missing', 'kingmaker', 'hidden']);
  });

  test('skips a deleted collection', async () => {
    await db.runCommand(deleteCollection, 'collection-1');

    await db.runCommand(undoCollectionItemRemoval, HIGHLIGHT_ITEM);

    expect(await selectOrderedRefIds(db)).toEqual([]);
  });
});
