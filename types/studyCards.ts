import { z } from 'zod';

import { createTextSchema, dateKeySchema, dateTimeSchema, idSchema } from '@/types/fields';

export const CARD_SIDE_MAX_LETTERS = 300;
export const GRADES = ['again', 'hard', 'good'] as const;
export type Grade = (typeof GRADES)[number];

export const studyCardSchema = z.object({
  id: idSchema,
  front: createTextSchema(CARD_SIDE_MAX_LETTERS),
  back: createTextSchema(CARD_SIDE_MAX_LETTERS),
  articleId: idSchema.nullable(),
  box: z.literal([1, 2, 3, 4, 5, 6]),
  dueDate: dateKeySchema,
  lastReviewed: dateTimeSchema.nullable(),
  createdAt: dateTimeSchema,
});
export type StudyCard = z.infer<typeof studyCardSchema>;

export const cardReviewSchema = z.object({
  id: idSchema,
  cardId: idSchema,
  grade: z.enum(GRADES),
  localDate: dateKeySchema,
  reviewedAt: dateTimeSchema,
});
export type CardReview = z.infer<typeof cardReviewSchema>;
