import { type ReactElement, useDeferredValue, useState } from 'react';
import { FlatList, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { CategoryCard } from '@/app/library/CategoryCard';
import { SearchResults } from '@/app/library/SearchResults';
import { AppText } from '@/components/AppText';
import { HeroHeader, HeroStatusBar } from '@/components/HeroHeader';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { SearchField } from '@/components/SearchField';
import { SCREEN_CONTENT, SPACING } from '@/constants/layout';
import { FEATURE_NAMES } from '@/constants/strings/common';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { ARTICLES, findArticle } from '@/content/articles';
import { CATEGORIES } from '@/content/categories';
import { loadSearchIndex } from '@/hooks/useArticleSearch';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useReadingProgressRows } from '@/hooks/useReadingProgress';

/** Two category cards fill a tablet's screen. */
const INITIAL_CARD_COUNT = 2;

export function LibraryScreen(): ReactElement {
  const progressRows = useReadingProgressRows();
  const [query, setQuery] = useState('');
  useBackHandler(query !== '', () => setQuery(''));
  // The field shows each keystroke before the results render.
  const deferredQuery = useDeferredValue(query.trim());
  if (!progressRows) return <LoadingIndicator />;

  const completedRows = progressRows.filter((row) => row.completedAt && findArticle(row.articleId));
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <HeroStatusBar />
      <HeroHeader>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" color="onHeader" maxScale={MAX_BAR_TEXT_SCALE}>
            {FEATURE_NAMES.library}
          </AppText>
          <AppText color="onHeaderSecondary" maxScale={MAX_BAR_TEXT_SCALE}>
            {LIBRARY_STRINGS.formatCompletedCount(completedRows.length, ARTICLES.length)}
          </AppText>
        </View>
        <SearchField
          label={LIBRARY_STRINGS.search}
          value={query}
          onChangeText={setQuery}
          onFocus={loadSearchIndex}
        />
      </HeroHeader>
      {deferredQuery === '' ? (
        <FlatList
          testID="library-list"
          data={CATEGORIES}
          initialNumToRender={INITIAL_CARD_COUNT}
          maxToRenderPerBatch={1}
          contentContainerStyle={SCREEN_CONTENT}
          renderItem={({ item }) => <CategoryCard category={item} progressRows={progressRows} />}
          keyboardDismissMode="on-drag"
        />
      ) : (
        <SearchResults query={deferredQuery} onSelectSuggestion={setQuery} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
