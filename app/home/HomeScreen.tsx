import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AdBannerSlot } from '@/app/home/AdBannerSlot';
import { ContinueReadingCard } from '@/app/home/ContinueReadingCard';
import { FirstArticleCard } from '@/app/home/FirstArticleCard';
import { HomeHeader } from '@/app/home/HomeHeader';
import { LinkCard } from '@/app/home/LinkCard';
import { StudyTiles } from '@/app/home/StudyTiles';
import { BadgeMedal } from '@/components/BadgeMedal';
import { HeroStatusBar } from '@/components/HeroHeader';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { ShortcutGrid } from '@/components/ShortcutGrid';
import { SCREEN_CONTENT } from '@/constants/layout';
import { HOME_SHORTCUTS } from '@/constants/menu';
import { HOME_STRINGS } from '@/constants/strings/home';
import { ARTICLES, findArticle } from '@/content/articles';
import { findNextUnreadArticle } from '@/domain/readingProgress';
import { useLatestBadge } from '@/hooks/useBadges';
import { useDailyQuizStatus } from '@/hooks/useQuizzes';
import { useReadingProgressRows, useReadingStreak } from '@/hooks/useReadingProgress';
import { useCardSummary } from '@/hooks/useStudyCards';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const progressRows = useReadingProgressRows();
  const streak = useReadingStreak();
  const quizStatus = useDailyQuizStatus();
  const cardSummary = useCardSummary();
  const latestBadge = useLatestBadge();
  if (!progressRows || !streak || !quizStatus || !cardSummary || latestBadge === undefined)
    return <LoadingIndicator />;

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
          <StudyTiles quizStatus={quizStatus} cardSummary={cardSummary} />
          {latestBadge && (
            <LinkCard
              illustration={<BadgeMedal icon={latestBadge.icon} size={48} />}
              overline={HOME_STRINGS.latestBadge}
              title={latestBadge.nameTa}
              onPress={() => navigation.navigate('Achievements')}
            />
          )}
          <ShortcutGrid
            isRaised
            shortcuts={HOME_SHORTCUTS.map((entry) => ({
              ...entry,
              onPress: () => navigation.navigate(entry.route),
            }))}
          />
          <AdBannerSlot />
        </View>
      </ScrollView>
    </>
  );
}
