import { COLLECTION_STRINGS } from '@/constants/strings/collections';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useToast } from '@/context/ToastContext';
import { findCollectionDetail, listCollectionSummaries } from '@/database/collectionQueries';
import { deleteCollection } from '@/database/commands/deleteCollection';
import { moveCollectionItem } from '@/database/commands/moveCollectionItem';
import { removeCollectionItem } from '@/database/commands/removeCollectionItem';
import {
  type CollectionDraft,
  saveCollection,
  type SaveCollectionResult,
} from '@/database/commands/saveCollection';
import {
  type Membership,
  setCollectionMembership,
} from '@/database/commands/setCollectionMembership';
import { undoCollectionItemRemoval } from '@/database/commands/undoCollectionItemRemoval';
import { listMemberCollectionIds } from '@/database/repositories/collectionItems';
import { findCollection } from '@/database/repositories/collections';
import { type CommandMutation, useCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { playHaptic } from '@/services/haptics';
import type { CollectionDetail, CollectionSummary } from '@/types/collectionEntries';
import type {
  Collection,
  CollectionItem,
  CollectionItemReference,
  ItemMove,
} from '@/types/collections';

export function useCollectionSummaries(): CollectionSummary[] | undefined {
  return useDatabaseQuery({
    queryKey: ['collectionSummaries'],
    tables: ['collections', 'collectionItems'],
    read: listCollectionSummaries,
  });
}

/** Returns null when no collection has `collectionId`. */
export function useCollection(collectionId: string | null): Collection | null | undefined {
  return useDatabaseQuery({
    queryKey: ['collection', collectionId],
    tables: ['collections'],
    read: (transaction) => findCollection(transaction, collectionId),
  });
}

/** Returns null for a deleted collection. */
export function useCollectionDetail(collectionId: string): CollectionDetail | null | undefined {
  return useDatabaseQuery({
    queryKey: ['collectionDetail', collectionId],
    tables: ['collections', 'collectionItems', 'highlights', 'notes'],
    read: (transaction) => findCollectionDetail(transaction, collectionId),
  });
}

export function useMemberCollectionIds(reference: CollectionItemReference): string[] | undefined {
  return useDatabaseQuery({
    queryKey: ['memberCollectionIds', reference],
    tables: ['collectionItems'],
    read: (transaction) => listMemberCollectionIds(transaction, reference),
  });
}

export function useSaveCollection(): CommandMutation<CollectionDraft, SaveCollectionResult> {
  return useCommand(saveCollection, { tables: ['collections', 'collectionItems'] });
}

export function useDeleteCollection(): CommandMutation<string> {
  const { showToast } = useToast();
  return useCommand(deleteCollection, {
    tables: ['collections', 'collectionItems'],
    onSuccess: () => showToast({ message: COLLECTION_STRINGS.deleted }),
  });
}

export function useSetCollectionMembership(): CommandMutation<Membership> {
  return useCommand(setCollectionMembership, {
    tables: ['collectionItems'],
    onSuccess: () => playHaptic('selection'),
  });
}

export function useMoveCollectionItem(): CommandMutation<ItemMove> {
  return useCommand(moveCollectionItem, {
    tables: ['collectionItems'],
    onSuccess: () => playHaptic('selection'),
  });
}

/** Returns a function that removes an item from its collection and offers undo. */
export function useRemoveCollectionItem(): (item: CollectionItem) => void {
  const { showToast } = useToast();
  const tables = ['collectionItems'] as const;
  const { mutate: undoRemoval } = useCommand(undoCollectionItemRemoval, { tables });
  const { mutate } = useCommand(removeCollectionItem, {
    tables,
    onSuccess: (_result, item) =>
      showToast({
        message: COLLECTION_STRINGS.itemRemoved,
        action: { label: COMMON_STRINGS.undo, onPress: () => undoRemoval(item) },
      }),
  });
  return mutate;
}
