import { memo, type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, FlatList } from 'react-native';

import { NoSearchResults } from '@/app/library/NoSearchResults';
import { SearchResultCard } from '@/app/library/SearchResultCard';
import { AppText } from '@/components/AppText';
import { SCREEN_CONTENT } from '@/constants/layout';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { type ArticleSearchResult, useArticleSearch } from '@/hooks/useArticleSearch';

/** A screen reader hears the summary once typing has paused for this long. */
const ANNOUNCEMENT_DELAY_MS = 1000;
/** About one screen of cards, which each keystroke renders again. */
const INITIAL_CARD_COUNT = 4;
const RENDERED_SCREEN_COUNT = 3;

interface SearchResultsProps {
  query: string;
  onSelectSuggestion: (suggestion: string) => void;
}

function getSummary(results: readonly ArticleSearchResult[]): string {
  if (results.length === 0) return LIBRARY_STRINGS.noResultsTitle;
  return results.every((result) => result.isApproximate)
    ? LIBRARY_STRINGS.approximateSummary
    : LIBRARY_STRINGS.formatResultCount(results.length);
}

export const SearchResults = memo(function SearchResults({
  query,
  onSelectSuggestion,
}: SearchResultsProps): ReactElement {
  const listRef = useRef<FlatList<ArticleSearchResult>>(null);
  const results = useArticleSearch(query);
  const summary = getSummary(results);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  useEffect(() => {
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(summary),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [query, summary]);

  if (results.length === 0) return <NoSearchResults onSelectSuggestion={onSelectSuggestion} />;

  return (
    <FlatList
      ref={listRef}
      data={results}
      keyExtractor={(result) => result.articleId}
      renderItem={({ item }) => <SearchResultCard result={item} />}
      ListHeaderComponent={
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
      }
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={SCREEN_CONTENT}
    />
  );
});
