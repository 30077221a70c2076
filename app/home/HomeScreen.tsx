import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AdBannerSlot } from '@/app/home/AdBannerSlot';
import { ContinueReadingCard } from '@/app/home/ContinueReadingCard';
import { FirstArticleCard } from '@/app/home/FirstArticleCard';
import { HomeHeader } from '@/app/home/HomeHeader';
import { HeroStatusBar } from '@/components/HeroHeader';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { SCREEN_CONTENT } from '@/constants/layout';
import { ARTICLES, findArticle } from '@/content/articles';
import { findNextUnreadArticle } from '@/domain/readingProgress';
import { useReadingProgressRows, useReadingStreak } from '@/hooks/useReadingProgress';

export function HomeScreen(): ReactElement {
  const progressRows = useReadingProgressRows();
  const streak = useReadingStreak();
  if (!progressRows || !streak) return <LoadingIndicator />;

  const lastProgress = progressRows.find((row) => findArticle(row.articleId));
  const lastArticle = lastProgress && findArticle(lastProgress.articleId);
  const nextArticle = lastProgress?.completedAt
    ? findNextUnreadArticle(ARTICLES, progressRows, lastProgress.articleId)
    : undefined;

  return (
    <>
      <HeroStatusBar />
      <ScrollView bounces={false}>
        <HomeHeader streak={lastArticle && streak} />
        <View style={SCREEN_CONTENT}>
          {lastArticle ? (
            <ContinueReadingCard
              article={lastArticle}
              percent={lastProgress.percent}
              nextArticle={nextArticle}
            />
          ) : (
            <FirstArticleCard />
          )}
          <AdBannerSlot />
        </View>
      </ScrollView>
    </>
  );
}
