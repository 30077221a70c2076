import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyPointsCard } from '@/app/reader/KeyPointsCard';
import { SourceList } from '@/app/reader/SourceList';
import { StudyPrompt } from '@/app/reader/StudyPrompt';
import { AppText } from '@/components/AppText';
import { ArticleCard } from '@/components/ArticleCard';
import { Button } from '@/components/Button';
import { SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { READER_STRINGS } from '@/constants/strings/reader';
import { ARTICLES } from '@/content/articles';
import { useOpenLibrary } from '@/hooks/useOpenLibrary';
import type { Article } from '@/types/content';

export const ArticleFooter = memo(function ArticleFooter({
  article,
}: {
  article: Article;
}): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const openLibrary = useOpenLibrary();
  const nextArticle = ARTICLES[ARTICLES.indexOf(article) + 1];

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.xl }]}>
      <KeyPointsCard keyPoints={article.keyPointsTa} />
      <StudyPrompt articleId={article.id} />
      {nextArticle ? (
        <ArticleCard
          article={nextArticle}
          overline={READER_STRINGS.nextArticle}
          onPress={() =>
            navigation.dispatch(StackActions.replace('Reader', { articleId: nextArticle.id }))
          }
        >
          <AppText variant="caption" color="textSecondary">
            {COMMON_STRINGS.formatMinutes(nextArticle.readMinutes)}
          </AppText>
        </ArticleCard>
      ) : (
        <Button variant="outline" label={COMMON_STRINGS.goToLibrary} onPress={openLibrary} />
      )}
      <SourceList sourceTitles={article.sourceTitles} />
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { gap: SPACING.lg, padding: SPACING.screen },
});
