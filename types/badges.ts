import { z } from 'zod';

import { dateTimeSchema, idSchema } from '@/types/fields';

export const earnedBadgeSchema = z.object({
  badgeId: idSchema,
  earnedAt: dateTimeSchema,
});
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;
