import type { NoteTarget } from '@/types/annotations';
import type { CollectionItemReference } from '@/types/collections';

export type AnnotationRouteParams = {
  Annotations: { articleId?: string } | undefined;
  NoteEditor: NoteTarget;
  Collections: undefined;
  CollectionDetail: { collectionId: string };
  CollectionEditor: { collectionId?: string; firstItem?: CollectionItemReference } | undefined;
  CollectionPicker: CollectionItemReference;
};
