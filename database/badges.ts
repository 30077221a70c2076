import { ARTICLE_IDS } from '@/content/articles';
import { BADGES } from '@/content/badges';
import { insertNewBadge, listEarnedBadges } from '@/database/repositories/earnedBadges';
import { getBestScore } from '@/database/repositories/quizAttempts';
import { countCompletedArticles } from '@/database/repositories/readingProgress';
import { countStreakDays } from '@/database/repositories/readingSessions';
import { countRows } from '@/database/statements';
import type { BadgeRuleKey } from '@/types/content';
import type { Transaction } from '@/types/database';
import type { DateKey } from '@/types/date';
import { toDateKey } from '@/utils/date';

/** Returns the current value of the metric that a badge's `threshold` is compared with. */
export async function getBadgeMetric(
  transaction: Transaction,
  ruleKey: BadgeRuleKey,
  today: DateKey,
): Promise<number> {
  switch (ruleKey) {
    case 'articlesCompleted':
      return countCompletedArticles(transaction, ARTICLE_IDS);
    case 'libraryPercentCompleted':
      return (100 * (await countCompletedArticles(transaction, ARTICLE_IDS))) / ARTICLE_IDS.length;
    case 'readingStreakDays':
      return countStreakDays(transaction, today);
    case 'dailyQuizScore':
      return getBestScore(transaction, 'daily');
    case 'timedQuizScore':
      return getBestScore(transaction, 'timed');
    case 'cardReviews':
      return countRows(transaction, 'cardReviews');
    case 'shareCards':
      return countRows(transaction, 'shareCards');
  }
}

/** Stores each locked badge whose threshold is reached. Call it last in a command's transaction. */
export async function awardBadges(transaction: Transaction, now: Date): Promise<void> {
  const earnedIds = new Set((await listEarnedBadges(transaction)).map((row) => row.badgeId));
  const lockedBadges = BADGES.filter((badge) => !earnedIds.has(badge.id));
  const today = toDateKey(now);
  for (const badge of lockedBadges) {
    if ((await getBadgeMetric(transaction, badge.ruleKey, today)) >= badge.threshold) {
      await insertNewBadge(transaction, { badgeId: badge.id, earnedAt: now.toISOString() });
    }
  }
}
