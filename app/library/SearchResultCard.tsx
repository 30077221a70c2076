import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MarkedText } from '@/components/MarkedText';
import { RADII, SPACING } from '@/constants/layout';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { getCategory } from '@/content/categories';
import { useTheme } from '@/context/ThemeContext';
import { createSnippet } from '@/domain/search/snippet';
import type { ArticleSearchResult } from '@/hooks/useArticleSearch';

export const SearchResultCard = memo(function SearchResultCard({
  result,
}: {
  result: ArticleSearchResult;
}): ReactElement {
  const { article, articleId, paragraphIndex, matchRanges, titleRanges, isApproximate } = result;
  const navigation = useNavigation();
  const { colors, outline, isLargeText } = useTheme();
  const snippet = createSnippet(article.bodyTa[paragraphIndex] ?? '', matchRanges);
  const labelParts = isApproximate
    ? [article.titleTa, LIBRARY_STRINGS.approximateResult, snippet.text]
    : [article.titleTa, snippet.text];

  function openResult(): void {
    Keyboard.dismiss();
    navigation.navigate('Reader', { articleId, paragraphIndex, matchRanges });
  }

  return (
    <Card
      aria-label={labelParts.join(', ')}
      onPress={openResult}
      style={[styles.card, isLargeText && styles.narrowPadding]}
    >
      {!isLargeText && (
        <AppText variant="caption" weight="semibold" color="primary">
          {getCategory(article.categoryId).nameTa}
        </AppText>
      )}
      <MarkedText variant="label" text={article.titleTa} ranges={titleRanges} />
      <MarkedText color="textSecondary" text={snippet.text} ranges={snippet.ranges} />
      {isApproximate && (
        <View style={[styles.tag, outline, { backgroundColor: colors.surfaceVariant }]}>
          <AppText variant="caption" color="textSecondary">
            {LIBRARY_STRINGS.approximateResult}
          </AppText>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  narrowPadding: { paddingHorizontal: SPACING.md },
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
});
