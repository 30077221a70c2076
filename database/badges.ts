import { ARTICLE_IDS } from '@/content/articles';
import { BADGES, findBadge } from '@/content/badges';
import { insertNewBadge, listEarnedBadges } from '@/database/repositories/earnedBadges';
import { getBestScore } from '@/database/repositories/quizAttempts';
import { countCompletedArticles } from '@/database/repositories/readingProgress';
import { countStreakDays } from '@/database/repositories/readingSessions';
import { countRows } from '@/database/statements';
import type { BadgeStatus } from '@/types/badges';
import type { Badge, BadgeRuleKey } from '@/types/content';
import type { Transaction } from '@/types/database';
import type { DateKey } from '@/types/date';
import { toDateKey } from '@/utils/date';

/** Returns the current value of the metric that a badge's `threshold` is compared with. */
async function getBadgeMetric(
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

export async function findLatestBadge(transaction: Transaction): Promise<Badge | null> {
  const earnedRows = await listEarnedBadges(transaction);
  return earnedRows.map((row) => findBadge(row.badgeId)).find(Boolean) ?? null;
}

/** Returns every badge in content order, the earned ones before the locked ones. */
export async function listBadgeStatuses(
  transaction: Transaction,
  today: DateKey,
): Promise<BadgeStatus[]> {
  const earnedRows = await listEarnedBadges(transaction);
  const earned: BadgeStatus[] = [];
  const locked: BadgeStatus[] = [];
  for (const badge of BADGES) {
    const earnedAt = earnedRows.find((row) => row.badgeId === badge.id)?.earnedAt;
    if (earnedAt) earned.push({ state: 'earned', badge, earnedAt });
    else locked.push(await getLockedStatus(transaction, badge, today));
  }
  return [...earned, ...locked];
}

/** A percentage of the library is reported as a number of articles. */
async function getLockedStatus(
  transaction: Transaction,
  badge: Badge,
  today: DateKey,
): Promise<BadgeStatus> {
  if (badge.ruleKey === 'libraryPercentCompleted') {
    const value = await getBadgeMetric(transaction, 'articlesCompleted', today);
    const target = Math.ceil((badge.threshold * ARTICLE_IDS.length) / 100);
    return { state: 'locked', badge, value, target };
  }
  const value = await getBadgeMetric(transaction, badge.ruleKey, today);
  return { state: 'locked', badge, value, target: badge.threshold };
}
