import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Cover } from '@/components/illustrations/Cover';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { Article } from '@/types/content';

interface ArticleCardProps {
  article: Article;
  /** The line above the title, which says why the article is offered. */
  overline: string;
  onPress: () => void;
}

export function ArticleCard({
  article,
  overline,
  onPress,
  children,
}: PropsWithChildren<ArticleCardProps>): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Card onPress={onPress} style={[styles.card, !isLargeText && styles.horizontal]}>
      <Cover scene={article.cover} style={[styles.cover, !isLargeText && styles.squareCover]} />
      <View style={!isLargeText && styles.text}>
        <AppText variant="caption" weight="semibold" color="primary">
          {overline}
        </AppText>
        <AppText variant="label" weight="bold">
          {article.titleTa}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, borderRadius: RADII.feature },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  cover: { height: 120, borderRadius: RADII.card },
  squareCover: { width: 96, height: 96 },
  text: { flex: 1 },
});
