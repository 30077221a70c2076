import { useMemo } from 'react';

import { ARTICLES, findArticle } from '@/content/articles';
import { SEARCH_ALIASES } from '@/content/search';
import {
  createSearchIndex,
  searchArticles,
  type SearchIndex,
  type SearchResult,
} from '@/domain/search';
import type { Article } from '@/types/content';

export interface ArticleSearchResult extends SearchResult {
  article: Article;
}

let searchIndex: SearchIndex | undefined;

/** Builds the index on the first call. Calling it before a query takes that work off the query. */
export function loadSearchIndex(): SearchIndex {
  return (searchIndex ??= createSearchIndex(ARTICLES, SEARCH_ALIASES));
}

export function useArticleSearch(query: string): ArticleSearchResult[] {
  return useMemo(
    () =>
      searchArticles(loadSearchIndex(), query).flatMap((result) => {
        const article = findArticle(result.articleId);
        return article ? { ...result, article } : [];
      }),
    [query],
  );
}
