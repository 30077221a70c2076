import { z } from 'zod';

import { createTextSchema, dateTimeSchema, idSchema } from '@/types/fields';

/** The longest passage, in grapheme clusters, that is still legible on a quote card. */
export const MAX_PASSAGE_LETTERS = 200;
export const passageTextSchema = createTextSchema(MAX_PASSAGE_LETTERS);

/** A selection in the Reader. */
export interface Passage {
  articleId: string;
  textTa: string;
}

/** A passage that the user saved from the Reader. It is credited to its article. */
export const savedQuoteSchema = z.object({
  id: idSchema,
  textTa: z.string().min(1),
  articleId: idSchema.nullable(),
  createdAt: dateTimeSchema,
});
export type SavedQuote = z.infer<typeof savedQuoteSchema>;

export const shareCardSchema = z.object({
  id: idSchema,
  quoteId: idSchema,
  background: z.int().min(0).max(5),
  fontSize: z.int().positive(),
  align: z.enum(['left', 'center', 'right']),
  imagePath: z.string(),
  createdAt: dateTimeSchema,
});
export type ShareCard = z.infer<typeof shareCardSchema>;
