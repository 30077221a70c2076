import type { TextRange } from '@/types/text';

interface Token extends TextRange {
  text: string;
}

/** Soft hyphen, zero-width space, non-joiner, joiner, word joiner and byte order mark. */
const INVISIBLE = '\\u00AD\\u200B-\\u200D\\u2060\\uFEFF';
/** Tamil vowel signs and the virama are marks, not letters. */
const WORD_TAIL = `[\\p{L}\\p{M}${INVISIBLE}]*`;
const NUMBER = '\\p{Nd}+(?:,\\p{Nd}{2,3}(?!\\p{Nd}))*';
/** How a suffix on a number begins: 1954இல், 1954-ல், 6ஆம், 2வது, 1950களில், 1963க்கு. */
const NUMBER_SUFFIX_START = '-?(?:இல|இன|இற|ஆம்|ஆவ|ஆக|ஐ|உடன|ல்|ம்|ன்|வத|கள|க்க)';

const TOKEN_PATTERN = new RegExp(
  `\\p{L}${WORD_TAIL}|${NUMBER}(?:${NUMBER_SUFFIX_START}${WORD_TAIL})?`,
  'gu',
);
/** Invisible characters and the accents of Latin letters. */
const IGNORED_PATTERN = new RegExp(`[\\u0300-\\u036F${INVISIBLE}]`, 'g');

/** Splits `text` into words and numbers, with their offsets in the unmodified `text`. */
export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Lowers the case, composes vowel signs, and removes accents and invisible characters. */
export function normalizeToken(text: string): string {
  return text.normalize('NFKD').replace(IGNORED_PATTERN, '').normalize('NFC').toLowerCase();
}
