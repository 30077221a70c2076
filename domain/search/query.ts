import { hasLatinLetter, isNumberToken, transcribeToken } from '@/domain/search/phonemes';
import { createSoundKey } from '@/domain/search/sounds';
import { normalizeToken, tokenizeText } from '@/domain/search/tokenize';
import type { Term } from '@/domain/search/types';
import { countLetters } from '@/utils/text';

/** These limits bound the work that a pasted page causes. The length is in UTF-16 units. */
const MAX_QUERY_LENGTH = 240;
const MAX_TERM_COUNT = 8;

/** Words that frame a question but do not occur in its answer. */
const STOP_WORDS = new Set([
  ...['யார்', 'என்ன', 'எது', 'எந்த', 'ஏன்', 'எங்கு', 'எங்கே', 'எப்போது', 'எப்படி', 'எத்தனை', 'பற்றி'],
  ...['who', 'what', 'which', 'why', 'where', 'when', 'how', 'about'],
  ...['an', 'the', 'of', 'in', 'on', 'at', 'to', 'as', 'for', 'and', 'is', 'was', 'did', 'his'],
  // A suffix typed apart from its number: 1954 இல், 15th
  ...['இல்', 'ஆம்', 'il', 'la', 'am', 'aam', 'st', 'nd', 'rd', 'th'],
]);

function getTermKind(text: string): Term['kind'] {
  if (isNumberToken(text)) {
    return 'number';
  }
  return hasLatinLetter(text) ? 'latin' : 'tamil';
}

/** Creates the term for a normalized token. */
export function createTerm(text: string): Term {
  const phonemes = transcribeToken(text);
  return { text, phonemes, soundKey: createSoundKey(phonemes), kind: getTermKind(text) };
}

/** A single letter is an initial, or the start of a word that is too short to narrow the results. */
function isSignificant({ text, kind }: Term): boolean {
  return kind === 'number' || (countLetters(text) > 1 && !STOP_WORDS.has(text));
}

/** Returns the terms of `query`, without stop words and initials unless it has nothing else. */
export function parseQuery(query: string): Term[] {
  const terms = tokenizeText(query.trimStart().slice(0, MAX_QUERY_LENGTH))
    .map(({ text }) => createTerm(normalizeToken(text)))
    .filter(({ phonemes }) => phonemes !== '');
  const significantTerms = terms.filter(isSignificant);
  return (significantTerms.length > 0 ? significantTerms : terms).slice(0, MAX_TERM_COUNT);
}
