import type { CollectionItem, ItemMove } from '@/types/collections';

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

/** Returns the position after the last of one collection's `items`. */
export function getNextPosition(items: readonly CollectionItem[]): number {
  return items.reduce((next, item) => Math.max(next, item.position + 1), 0);
}

/**
 * Swaps an item with its neighbour in `visibleIds` and renumbers one collection's ordered `items`.
 * Without a neighbour in that direction, nothing changes.
 */
export function moveItem(
  items: readonly CollectionItem[],
  visibleIds: readonly string[],
  itemId: string,
  direction: ItemMove['direction'],
): readonly CollectionItem[] {
  const neighbourId = visibleIds[visibleIds.indexOf(itemId) + (direction === 'up' ? -1 : 1)];
  const moved = items.find((item) => item.id === itemId);
  const neighbour = items.find((item) => item.id === neighbourId);
  if (!moved || !neighbour) return items;

  const reordered = [...items];
  reordered[items.indexOf(moved)] = neighbour;
  reordered[items.indexOf(neighbour)] = moved;
  return reordered.map((item, position) => ({ ...item, position }));
}
