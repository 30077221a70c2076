import { ARTICLE_IDS, findArticle } from '@/content/articles';
import { listAnnotationEntries } from '@/database/annotationQueries';
import { listVisibleItems } from '@/database/repositories/collectionItems';
import { findCollection, summarizeCollections } from '@/database/repositories/collections';
import type { CollectionDetail, CollectionSummary } from '@/types/collectionEntries';
import type { Transaction } from '@/types/database';

export function listCollectionSummaries(transaction: Transaction): Promise<CollectionSummary[]> {
  return summarizeCollections(transaction, ARTICLE_IDS);
}

export async function findCollectionDetail(
  transaction: Transaction,
  collectionId: string,
): Promise<CollectionDetail | null> {
  const collection = await findCollection(transaction, collectionId);
  if (!collection) return null;

  const items = await listVisibleItems(transaction, collectionId, ARTICLE_IDS);
  const articleIds = [...new Set(items.map((item) => item.articleId))];
  const annotations = await listAnnotationEntries(transaction, articleIds);
  const highlightsById = new Map(
    annotations.filter(({ kind }) => kind === 'highlight').map((entry) => [entry.id, entry]),
  );
  const entries = items.flatMap(({ articleId, ...item }) => {
    const article = findArticle(articleId);
    if (!article) return [];
    const highlight = item.kind === 'highlight' ? (highlightsById.get(item.refId) ?? null) : null;
    return { item, articleId, articleTitle: article.titleTa, cover: article.cover, highlight };
  });
  return { ...collection, entries };
}
