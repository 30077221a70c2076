import { findHitsByTerm } from '@/domain/search/hits';
import { parseQuery } from '@/domain/search/query';
import { rankArticles } from '@/domain/search/ranking';
import type { SearchableArticle, SearchAlias, SearchResult } from '@/domain/search/types';
import { createVocabulary, type Vocabulary } from '@/domain/search/vocabulary';

export type { SearchableArticle, SearchAlias, SearchResult };

export interface SearchIndex {
  vocabulary: Vocabulary;
  aliases: readonly SearchAlias[];
}

/** Records where each word occurs. The grammar of a word is analysed when a query first needs it. */
export function createSearchIndex(
  articles: readonly SearchableArticle[],
  aliases: readonly SearchAlias[] = [],
): SearchIndex {
  return { vocabulary: createVocabulary(articles), aliases };
}

/** Returns one result for each matching article, best first. Accepts any string as `query`. */
export function searchArticles(index: SearchIndex, query: string): SearchResult[] {
  return rankArticles(findHitsByTerm(index.vocabulary, index.aliases, parseQuery(query)));
}
