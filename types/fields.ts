import { z } from 'zod';

import { countLetters, normalizeText } from '@/utils/text';

export const idSchema = z.string().min(1);
export const indexSchema = z.int().nonnegative();
export const dateKeySchema = z.iso.date();
export const dateTimeSchema = z.iso.datetime();

/** Returns a schema that normalizes typed text and accepts 1 to `maxLetters` grapheme clusters. */
export function createTextSchema(maxLetters: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .min(1)
    .refine((text) => text.length <= maxLetters || countLetters(text) <= maxLetters, {
      message: `Text exceeds ${maxLetters} grapheme clusters`,
    });
}
