import type { AnnotationEntry } from '@/types/annotations';
import type { Collection, CollectionItem } from '@/types/collections';
import type { CoverScene } from '@/types/cover';

export interface CollectionSummary extends Collection {
  /** Excludes the items of missing articles. */
  itemCount: number;
  firstArticleId: string | null;
}

/** A collection item with the content that it refers to. */
export interface CollectionEntry {
  item: CollectionItem;
  articleId: string;
  articleTitle: string;
  cover: CoverScene;
  /** Null when the item is a whole article. */
  highlight: AnnotationEntry | null;
}

export interface CollectionDetail extends Collection {
  entries: CollectionEntry[];
}
