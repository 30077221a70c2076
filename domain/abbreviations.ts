import { countLetters } from '@/utils/text';

/** Initials of more than one letter: the names of Latin letters, and clipped Tamil names. */
const LONG_INITIALS = new Set(
  (
    'ஆர் இசட் எஃப் எக்ஸ் எச் எப் எம் எல் என் எஸ் ஒய் கியூ க்யூ டபிள்யு டபிள்யூ ஹெச் ' + 'அரு அழ இரா இராம இல சுப பழ'
  ).split(' '),
);

const TITLES = new Set('திரு திருமதி திருமிகு பேரா டாக்டர் முனைவர் Dr Mr Mrs'.split(' '));

/** Abbreviations that precede a figure. Several are also ordinary words. */
const NUMBER_PREFIXES = new Set('எண் பக் தொகு ஜன பிப் மார் ஏப் ஆக செப் அக் நவ டிச Rs No'.split(' '));

/** One-letter words that are rare as initials. */
const ONE_LETTER_WORDS = new Set('கை தீ தை நீ பை போ மை வா'.split(' '));

/** Returns the letters or digits before the final stop of `word`: ஜி for (எம்.ஜி.), '' if none. */
function getLastSegment(word: string): string {
  return /([\p{L}\p{M}\p{N}]+)\.\p{P}*$/u.exec(word)?.[1] ?? '';
}

function isInitial(segment: string): boolean {
  return LONG_INITIALS.has(segment) || (/^\p{L}/u.test(segment) && countLetters(segment) === 1);
}

/** Returns whether the final stop of `word` marks an initial or an abbreviation. Words are in NFC. */
export function isAbbreviation(word: string, previousWord: string, nextWord: string): boolean {
  const segment = getLastSegment(word);
  // A case suffix on a figure, as in 1954-ல்.
  if (/\d-[^.]+\./.test(word)) return false;
  if (NUMBER_PREFIXES.has(segment)) return /^\d/.test(nextWord);
  if (ONE_LETTER_WORDS.has(segment)) {
    const isDotted = /\.\p{L}/u.test(word);
    return isDotted || [previousWord, nextWord].map(getLastSegment).some(isInitial);
  }
  return TITLES.has(segment) || isInitial(segment);
}
