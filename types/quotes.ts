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

export const CARD_ALIGNMENTS = ['left', 'center', 'right'] as const;

export const shareCardSchema = z.object({
  id: idSchema,
  quoteId: idSchema,
  background: z.int().min(0).max(5),
  fontSize: z.int().positive(),
  align: z.enum(CARD_ALIGNMENTS),
  imagePath: z.string(),
  createdAt: dateTimeSchema,
});
export type ShareCard = z.infer<typeof shareCardSchema>;

/** What the user chooses in the studio. `fontSize` is in card units. */
export type CardStyle = Pick<ShareCard, 'background' | 'fontSize' | 'align'>;

/** A bundled or saved quote, as the list and the card show it. */
export interface Quote {
  id: string;
  /** A thought of the app's subject, a thought of another speaker, or a saved passage. */
  kind: 'subject' | 'other' | 'saved';
  textTa: string;
  creditTa: string;
  contextTa: string | null;
  articleId: string | null;
}
