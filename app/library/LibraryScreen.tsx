import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CategoryCard } from '@/app/library/CategoryCard';
import { AppText } from '@/components/AppText';
import { HeroHeader, HeroStatusBar } from '@/components/HeroHeader';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { SCREEN_CONTENT, SPACING } from '@/constants/layout';
import { FEATURE_NAMES } from '@/constants/strings/common';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { ARTICLES, findArticle } from '@/content/articles';
import { CATEGORIES } from '@/content/categories';
import { useReadingProgressRows } from '@/hooks/useReadingProgress';

export function LibraryScreen(): ReactElement {
  const progressRows = useReadingProgressRows();
  if (!progressRows) return <LoadingIndicator />;

  const completedRows = progressRows.filter((row) => row.completedAt && findArticle(row.articleId));
  return (
    <>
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
      </HeroHeader>
      <FlatList
        data={CATEGORIES}
        contentContainerStyle={SCREEN_CONTENT}
        renderItem={({ item }) => <CategoryCard category={item} progressRows={progressRows} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
