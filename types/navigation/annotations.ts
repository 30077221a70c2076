import type { CollectionItemReference } from '@/types/collections';

export type AnnotationRouteParams = {
  Annotations: { articleId?: string } | undefined;
  NoteEditor:
    { noteId: string } | { articleId: string; paragraph: number; highlightId: string | null };
  Collections: undefined;
  CollectionDetail: { collectionId: string };
  CollectionEditor: { collectionId?: string; firstItem?: CollectionItemReference } | undefined;
  CollectionPicker: CollectionItemReference;
};
