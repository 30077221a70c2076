import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { getElapsedSeconds, isPastDeadline } from '@/domain/quiz';
import type { ActiveQuiz } from '@/types/quiz';

/** Shorter than a second, so that a late timer callback skips no displayed value. */
const POLL_INTERVAL_MS = 250;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the whole seconds since the ISO 8601 datetime `startedAt`, read from the clock. */
export function useElapsedSeconds(startedAt: string): number {
  const { getNow } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getElapsedSeconds(startedAt, getNow()));
}

/** An active quiz is past its deadline until the write that finishes it succeeds. */
export function useIsPastDeadline(quiz: ActiveQuiz | null): boolean {
  const { getNow } = useServices();
  return useSyncExternalStore(
    subscribeToClock,
    () => quiz !== null && isPastDeadline(quiz, getNow()),
  );
}
