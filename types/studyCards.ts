import { z } from 'zod';

import type { DateKey } from '@/types/date';
import { createTextSchema, dateKeySchema, dateTimeSchema, idSchema } from '@/types/fields';
import type { TextRange } from '@/types/text';

export const CARD_SIDE_MAX_LETTERS = 300;
export const BOXES = [1, 2, 3, 4, 5, 6] as const;
export type Box = (typeof BOXES)[number];
export const GRADES = ['again', 'hard', 'good'] as const;
export type Grade = (typeof GRADES)[number];

export const studyCardSchema = z.object({
  id: idSchema,
  front: createTextSchema(CARD_SIDE_MAX_LETTERS),
  back: createTextSchema(CARD_SIDE_MAX_LETTERS),
  articleId: idSchema.nullable(),
  box: z.literal(BOXES),
  dueDate: dateKeySchema,
  lastReviewed: dateTimeSchema.nullable(),
  createdAt: dateTimeSchema,
});
export type StudyCard = z.infer<typeof studyCardSchema>;

export const cardDraftSchema = studyCardSchema.pick({ front: true, back: true, articleId: true });
export type CardDraft = z.infer<typeof cardDraftSchema>;

export const cardReviewSchema = z.object({
  id: idSchema,
  cardId: idSchema,
  grade: z.enum(GRADES),
  localDate: dateKeySchema,
  reviewedAt: dateTimeSchema,
});
export type CardReview = z.infer<typeof cardReviewSchema>;

export interface GradedCard {
  /** The card as it was before `review`. */
  card: StudyCard;
  review: CardReview;
}

export interface CardSummary {
  cardCount: number;
  dueCount: number;
  /** The earliest dueDate after today, or null when there is none. */
  nextDueDate: DateKey | null;
}

export interface SentenceSelection {
  articleId: string;
  /** The text of the sentence, or sentences, that the selection touches. */
  sentence: string;
  /** The selected range within `sentence`. */
  selection: TextRange;
}
