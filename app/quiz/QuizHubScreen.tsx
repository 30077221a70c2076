import type { ReactElement } from 'react';

import { DailyQuizCard } from '@/app/quiz/hub/DailyQuizCard';
import { RecentAttempts } from '@/app/quiz/hub/RecentAttempts';
import { TimedQuizCard } from '@/app/quiz/hub/TimedQuizCard';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { FEATURE_NAMES } from '@/constants/strings/common';
import { useQuizOverview } from '@/hooks/useQuizzes';

export function QuizHubScreen(): ReactElement {
  const overview = useQuizOverview();
  return (
    <Screen title={FEATURE_NAMES.quiz}>
      {overview ? (
        <ScreenScrollView>
          <DailyQuizCard status={overview.dailyStatus} />
          <TimedQuizCard
            activeQuiz={overview.activeTimedQuiz}
            bestScore={overview.bestTimedScore}
          />
          <RecentAttempts attempts={overview.recentAttempts} />
        </ScreenScrollView>
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}
