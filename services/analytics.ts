import type { QuizMode } from '@/types/quiz';

/** The props of each event. None may hold an identifier, or text that the user typed or selected. */
export interface AnalyticsEvents {
  article_completed: { categoryId: string };
  quiz_finished: { mode: QuizMode; score: number };
  review_finished: { cardCount: number };
  share_card_created: { background: number };
  report_created: { dayCount: number };
}

export interface Analytics {
  /** Fire-and-forget: a failure is dropped. */
  track<Event extends keyof AnalyticsEvents>(event: Event, props: AnalyticsEvents[Event]): void;
}

/** An unset `analyticsUrl` disables usage statistics. */
export function createAnalytics(analyticsUrl: string | undefined): Analytics {
  return {
    track(event, props) {
      if (!analyticsUrl) return;
      fetch(analyticsUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        credentials: 'omit',
        body: JSON.stringify({ event, props }),
      }).catch(() => undefined);
    },
  };
}

/** Returns `analytics` if the user has opted in, and otherwise one that drops every event. */
export function requireOptIn(analytics: Analytics, isOptedIn: boolean): Analytics {
  return isOptedIn ? analytics : { track: () => undefined };
}
