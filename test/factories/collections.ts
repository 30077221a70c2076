import type { Collection, CollectionItem } from '@/types/collections';

export function buildCollection(overrides: Partial<Collection> = {}): Collection {
  return { id: 'collection-1', name: 'பேச்சு', createdAt: '2027-07-10T04:30:00.000Z', ...overrides };
}

/** The default puts the default highlight first in the default collection. */
export function buildHighlightItem(overrides: Partial<CollectionItem> = {}): CollectionItem {
  return {
    id: 'item-1',
    collectionId: 'collection-1',
    kind: 'highlight',
    refId: 'highlight-1',
    position: 0,
    ...overrides,
  };
}

export function buildArticleItem(articleId: string, position: number): CollectionItem {
  return {
    id: articleId,
    collectionId: 'collection-1',
    kind: 'article',
    refId: articleId,
    position,
  };
}
