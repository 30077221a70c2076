import { z } from 'zod';

import { countLetters, normalizeText } from '@/utils/text';

export const idSchema = z.string().min(1);
export const indexSchema = z.int().nonnegative();
export const dateKeySchema = z.iso.date();
export const dateTimeSchema = z.iso.datetime();

/** expo-sqlite truncates a string at NUL on iOS, and UTF-8 cannot encode a lone surrogate. */
const UNSTORABLE_CHARACTERS = /[\0\u{d800}-\u{dfff}]/gu;

export function isStorableText(text: string): boolean {
  return text.search(UNSTORABLE_CHARACTERS) === -1;
}

/** Returns a schema that normalizes typed text and accepts 1 to `maxLetters` grapheme clusters. */
export function createTextSchema(maxLetters: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => normalizeText(text.replace(UNSTORABLE_CHARACTERS, '\ufffd')))
    .min(1)
    .refine((text) => text.length <= maxLetters || countLetters(text) <= maxLetters, {
      message: `Text exceeds ${maxLetters} grapheme clusters`,
    });
}
