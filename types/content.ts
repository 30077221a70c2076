import { z } from 'zod';

import { COVER_SCENES } from '@/types/cover';

const textSchema = z.string().min(1);
const coverSchema = z.enum(COVER_SCENES);

export const subjectSchema = z.strictObject({
  nameTa: textSchema,
  taglineTa: textSchema,
  birthDate: z.iso.date(),
  deathDate: z.iso.date(),
  contentVersion: z.int().positive(),
});
export type Subject = z.infer<typeof subjectSchema>;

export const categorySchema = z.strictObject({
  id: textSchema,
  nameTa: textSchema,
  order: z.int().positive(),
  cover: coverSchema,
});
export type Category = z.infer<typeof categorySchema>;

export const articleSchema = z.strictObject({
  id: textSchema,
  categoryId: textSchema,
  /** Position within the category, starting at 1. */
  order: z.int().positive(),
  version: z.int().positive(),
  cover: coverSchema,
  titleTa: textSchema,
  summaryTa: textSchema,
  bodyTa: z.array(textSchema).min(1),
  keyPointsTa: z.array(textSchema).min(3).max(5),
  factIds: z.array(textSchema).min(1),
  readMinutes: z.int().positive(),
  sourceTitles: z.array(textSchema).min(1),
});
export type Article = z.infer<typeof articleSchema>;

export const milestoneSchema = z.strictObject({
  id: textSchema,
  year: z.int(),
  month: z.int().min(1).max(12).nullable(),
  day: z.int().min(1).max(31).nullable(),
  captionTa: textSchema,
  detailTa: textSchema,
  articleId: textSchema.nullable(),
  factId: textSchema,
});
export type Milestone = z.infer<typeof milestoneSchema>;

export const quizQuestionSchema = z.strictObject({
  id: textSchema,
  promptTa: textSchema,
  options: z.array(textSchema).length(4),
  correctIndex: z.int().min(0).max(3),
  explanationTa: textSchema,
  articleId: textSchema.nullable(),
  paragraphIndex: z.int().nonnegative(),
  factId: textSchema,
});
export type QuizQuestion = z.infer<typeof quizQuestionSchema>;

export const bundledQuoteSchema = z.strictObject({
  id: textSchema,
  /** A paraphrase, so it is displayed without quotation marks. */
  textTa: textSchema,
  speakerTa: textSchema,
  /** The credit line: the speaker's name in the genitive case, followed by கருத்து. */
  creditTa: textSchema,
  contextTa: textSchema,
  articleId: textSchema.nullable(),
  sayingId: textSchema,
});
export type BundledQuote = z.infer<typeof bundledQuoteSchema>;

export const badgeRuleKeySchema = z.enum([
  'articlesCompleted',
  'libraryPercentCompleted',
  'readingStreakDays',
  'dailyQuizScore',
  'timedQuizScore',
  'cardReviews',
  'shareCards',
]);
export type BadgeRuleKey = z.infer<typeof badgeRuleKeySchema>;

export const badgeSchema = z.strictObject({
  id: textSchema,
  nameTa: textSchema,
  conditionTa: textSchema,
  ruleKey: badgeRuleKeySchema,
  /** The badge is earned when the metric that `ruleKey` names reaches this value. */
  threshold: z.int().positive(),
  icon: z.enum(['book', 'library', 'school', 'flame', 'sunny', 'flash', 'albums', 'image']),
});
export type Badge = z.infer<typeof badgeSchema>;
