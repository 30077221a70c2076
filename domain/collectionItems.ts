import type { CollectionItem } from '@/types/collections';

// Positions order the items of one collection. A removal leaves a gap, which an undo fills again.

/** Keeps the item with the lowest position wherever a collection holds a reference twice. */
export function removeDuplicateItems(items: readonly CollectionItem[]): CollectionItem[] {
  const itemsByKey = new Map<string, CollectionItem>();
  for (const item of items) {
    const key = JSON.stringify([item.collectionId, item.kind, item.refId]);
    const kept = itemsByKey.get(key);
    if (!kept || item.position < kept.position) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

/** Returns `items` with `removed` at its position. If that is taken, the later items move down. */
export function reinsertItem(
  items: readonly CollectionItem[],
  removed: CollectionItem,
): CollectionItem[] {
  const { collectionId, position } = removed;
  const isPositionTaken = items.some(
    (item) => item.collectionId === collectionId && item.position === position,
  );
  const shiftedItems = items.map((item) =>
    isPositionTaken && item.collectionId === collectionId && item.position >= position
      ? { ...item, position: item.position + 1 }
      : item,
  );
  return removeDuplicateItems([...shiftedItems, removed]);
}
