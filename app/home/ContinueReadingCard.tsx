import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LinkCard } from '@/app/home/LinkCard';
import { ArticleCard } from '@/components/ArticleCard';
import { Cover } from '@/components/illustrations/Cover';
import { ProgressBar } from '@/components/ProgressBar';
import { RADII } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { HOME_STRINGS } from '@/constants/strings/home';
import type { Article } from '@/types/content';

interface ContinueReadingCardProps {
  article: Article;
  percent: number;
  /** Offered below the card once `article` is completed. */
  nextArticle?: Article;
}

export function ContinueReadingCard({
  article,
  percent,
  nextArticle,
}: ContinueReadingCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <ArticleCard
        article={article}
        overline={HOME_STRINGS.continueReading}
        onPress={() => navigation.navigate('Reader', { articleId: article.id })}
      >
        <ProgressBar percent={percent} label={COMMON_STRINGS.formatPercent(percent)} />
      </ArticleCard>
      {nextArticle && (
        <LinkCard
          illustration={<Cover scene={nextArticle.cover} style={styles.nextCover} />}
          overline={HOME_STRINGS.nextArticle}
          title={nextArticle.titleTa}
          onPress={() => navigation.navigate('Reader', { articleId: nextArticle.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nextCover: { width: 48, height: 48, borderRadius: RADII.control },
});
