import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectionHint } from '@/app/reader/selection/SelectionHint';
import { AppText } from '@/components/AppText';
import { Cover } from '@/components/illustrations/Cover';
import { SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ARTICLES } from '@/content/articles';
import { getCategory } from '@/content/categories';
import { useTheme } from '@/context/ThemeContext';
import type { Article } from '@/types/content';

export const ArticleHeader = memo(function ArticleHeader({
  article,
}: {
  article: Article;
}): ReactElement {
  const { colors, isLargeText } = useTheme();
  const details = [
    getCategory(article.categoryId).nameTa,
    COMMON_STRINGS.formatMinutes(article.readMinutes),
  ];
  return (
    <>
      <Cover scene={article.cover} style={styles.cover} />
      <View style={styles.text}>
        <AppText variant="caption" weight="semibold" color="primary">
          {details.join(isLargeText ? '\n' : ' · ')}
        </AppText>
        <AppText role="heading" variant="title">
          {article.titleTa}
        </AppText>
        <View style={[styles.summary, { borderColor: colors.accent }]}>
          <AppText color="textSecondary">{article.summaryTa}</AppText>
        </View>
        {article === ARTICLES[0] && <SelectionHint />}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2 },
  text: { padding: SPACING.screen, paddingBottom: SPACING.md },
  summary: { marginTop: SPACING.sm, paddingLeft: SPACING.md, borderLeftWidth: 3 },
});
