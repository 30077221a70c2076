import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { saveReadingProgress } from '@/database/commands/saveReadingProgress';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useCommand } from '@/hooks/useCommand';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { Article } from '@/types/content';
import type { ReadingPosition } from '@/types/reading';

const SAVE_INTERVAL_MS = 2000;

/**
 * Runs a reading session while the screen is focused and the app is active. The position and the
 * elapsed time are saved every 2 s and when the session ends.
 */
export function useReadingSession(article: Article, getPosition: () => ReadingPosition): void {
  const { getNow } = useServices();
  const analytics = useAnalytics();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  function trackCompletion({ isNewlyCompleted }: { isNewlyCompleted: boolean }): void {
    if (isNewlyCompleted) analytics.track('article_completed', { categoryId: article.categoryId });
  }

  // The screens that show progress are hidden during a session, so only its last save refreshes them.
  const { mutate: saveInterim } = useCommand(saveReadingProgress, {
    tables: [],
    onSuccess: trackCompletion,
  });
  const { mutate: saveFinal } = useCommand(saveReadingProgress, {
    tables: ['readingProgress', 'readingSessions', 'earnedBadges'],
    onSuccess: trackCompletion,
  });

  const buildUpdate = useEffectEvent((sessionStartedAt: Date) => ({
    articleId: article.id,
    position: getPosition(),
    sessionStartedAt,
    measuredAt: getNow(),
  }));

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    const startedAt = getNow();
    const timer = setInterval(() => saveInterim(buildUpdate(startedAt)), SAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      saveFinal(buildUpdate(startedAt));
    };
  }, [isFocused, isAppActive, getNow, saveInterim, saveFinal]);
}
