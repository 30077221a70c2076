import { awardBadges } from '@/database/badges';
import {
  findReadingProgress,
  upsertReadingProgress,
} from '@/database/repositories/readingProgress';
import { sumArticleSeconds, upsertReadingSessions } from '@/database/repositories/readingSessions';
import { advanceProgress } from '@/domain/readingProgress';
import { buildReadingSessions } from '@/domain/readingSessions';
import type { CommandContext } from '@/types/database';
import type { ReadingPosition } from '@/types/reading';

export interface ReadingUpdate {
  articleId: string;
  position: ReadingPosition;
  sessionStartedAt: Date;
  /** The caller's clock reading. The write itself may be delayed by backgrounding. */
  measuredAt: Date;
}

export function saveReadingProgress(
  { database, now }: CommandContext,
  { articleId, position, sessionStartedAt, measuredAt }: ReadingUpdate,
): Promise<{ isNewlyCompleted: boolean }> {
  return database.runTransaction(async (transaction) => {
    const sessions = buildReadingSessions(articleId, sessionStartedAt, measuredAt);
    await upsertReadingSessions(transaction, sessions);

    const stored = await findReadingProgress(transaction, articleId);
    const secondsRead = await sumArticleSeconds(transaction, articleId);
    const progress = advanceProgress(stored, { articleId, secondsRead, ...position }, measuredAt);
    await upsertReadingProgress(transaction, progress);

    await awardBadges(transaction, now);
    return { isNewlyCompleted: progress.completedAt !== null && !stored?.completedAt };
  });
}
