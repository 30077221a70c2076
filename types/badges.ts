import { z } from 'zod';

import type { Badge } from '@/types/content';
import { dateTimeSchema, idSchema } from '@/types/fields';

export const earnedBadgeSchema = z.object({
  badgeId: idSchema,
  earnedAt: dateTimeSchema,
});
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;

export type BadgeStatus =
  | { state: 'earned'; badge: Badge; earnedAt: string }
  | { state: 'locked'; badge: Badge; value: number; target: number };
