import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Cover } from '@/components/illustrations/Cover';
import { RADII, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { HOME_STRINGS } from '@/constants/strings/home';
import { ARTICLES } from '@/content/articles';
import { getCategory } from '@/content/categories';

/** Keeps the longest word of the title on one line of a 320 dp screen. */
const MAX_TITLE_SCALE = 1.8;

export function FirstArticleCard(): ReactElement | null {
  const navigation = useNavigation();
  const [article] = ARTICLES;
  if (!article) return null;

  return (
    <Card style={styles.card}>
      <Cover scene={article.cover} style={styles.cover} />
      <View style={styles.content}>
        <AppText variant="caption" weight="semibold" color="primary">
          {`${getCategory(article.categoryId).nameTa} · ${COMMON_STRINGS.formatMinutes(article.readMinutes)}`}
        </AppText>
        <AppText role="heading" variant="heading" maxScale={MAX_TITLE_SCALE}>
          {article.titleTa}
        </AppText>
        <Button
          label={HOME_STRINGS.startFirstArticle}
          onPress={() => navigation.navigate('Reader', { articleId: article.id })}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: RADII.feature, overflow: 'hidden' },
  cover: { width: '100%', aspectRatio: 2 },
  content: { padding: SPACING.lg },
  button: { marginTop: SPACING.md, paddingHorizontal: SPACING.sm },
});
