import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { TextRange } from '@/types/text';

/** Returns `text` in its stored form: trimmed and in NFC. */
export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts the grapheme clusters in the stored form of `text`: கல்வி has 3. */
export function countLetters(text: string): number {
  return countGraphemes(normalizeText(text));
}

/** Splits `text` at whitespace only, which keeps each word's shaping and punctuation intact. */
export function splitWords(text: string): TextRange[] {
  return Array.from(text.matchAll(/\S+/g), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}
