import badges from '@/content/badges.json';
import type { Badge } from '@/types/content';

export const BADGES = badges as readonly Badge[];

/** Returns undefined for an id that a stored row kept from other content. */
export function findBadge(badgeId: string): Badge | undefined {
  return BADGES.find((badge) => badge.id === badgeId);
}
