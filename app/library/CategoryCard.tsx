import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArticleRow } from '@/app/library/ArticleRow';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Cover } from '@/components/illustrations/Cover';
import { RADII, SPACING } from '@/constants/layout';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { ARTICLES } from '@/content/articles';
import { useTheme } from '@/context/ThemeContext';
import type { Category } from '@/types/content';
import type { ReadingProgress } from '@/types/reading';

interface CategoryCardProps {
  category: Category;
  progressRows: readonly ReadingProgress[];
}

export const CategoryCard = memo(function CategoryCard({
  category,
  progressRows,
}: CategoryCardProps): ReactElement {
  const { isLargeText } = useTheme();
  const articles = ARTICLES.filter((article) => article.categoryId === category.id);
  return (
    <Card style={styles.card}>
      <View style={[styles.header, !isLargeText && styles.horizontal]}>
        <Cover scene={category.cover} style={[styles.cover, !isLargeText && styles.smallCover]} />
        <View style={!isLargeText && styles.headerText}>
          <AppText role="heading" variant="heading">
            {category.nameTa}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {LIBRARY_STRINGS.formatArticleCount(articles.length)}
          </AppText>
        </View>
      </View>
      {articles.map((article) => (
        <Fragment key={article.id}>
          <Divider />
          <ArticleRow
            article={article}
            progress={progressRows.find((row) => row.articleId === article.id)}
          />
        </Fragment>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { gap: SPACING.md, padding: SPACING.md },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  cover: { height: 120, borderRadius: RADII.control },
  smallCover: { width: '36%', maxWidth: 116, height: 76 },
  headerText: { flex: 1 },
});
