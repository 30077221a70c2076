import type { CommandContext, Database } from '@/types/database';

/** `getRandom` returns a number in [0, 1). */
export function createCommandContext(
  database: Database,
  now: Date,
  getRandom: () => number,
): CommandContext {
  const createId = (): string => {
    const randomPart = Math.floor(getRandom() * Number.MAX_SAFE_INTEGER);
    return `${now.getTime().toString(36)}-${randomPart.toString(36)}`;
  };
  return { database, now, createId, getRandom };
}
