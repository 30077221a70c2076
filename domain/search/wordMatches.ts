import { findCompounds } from '@/domain/search/compounds';
import { findLemmas, MAX_ENDING_CHANGE } from '@/domain/search/lemmas';
import { findReadings, findSimilarReadings, type Reading } from '@/domain/search/readings';
import { measureSoundDistance } from '@/domain/search/sounds';
import type { Term, Word, WordMatch } from '@/domain/search/types';
import {
  findByPhonemePrefix,
  findBySoundPrefix,
  getLemmas,
  getLemmaSoundKeys,
  type Vocabulary,
} from '@/domain/search/vocabulary';

/** In phonemes. A shorter term, such as கா or "ka", is always completed. */
const MIN_WORD_LENGTH = 3;
/** Ranks a completion below a whole word that is spelled equally well. */
const COMPLETION_DISTANCE = 2;

/** Returns the words that share a lemma with `phonemes`. */
function findInflections(vocabulary: Vocabulary, phonemes: string): Word[] {
  const lemmas = findLemmas(phonemes);
  const lemmaLength = Math.min(...lemmas.map((lemma) => lemma.length));
  const stem = phonemes.slice(0, Math.max(1, lemmaLength - MAX_ENDING_CHANGE));
  return findByPhonemePrefix(vocabulary, stem).filter((word) =>
    getLemmas(word).some((lemma) => lemmas.includes(lemma)),
  );
}

function matchReading(vocabulary: Vocabulary, reading: Reading): WordMatch[] {
  const { phonemes, distance, isApproximate } = reading;
  const words = [...findInflections(vocabulary, phonemes), ...findCompounds(vocabulary, phonemes)];
  return words.map((word) => ({
    word,
    distance,
    isApproximate,
    isSameForm: word.phonemes === phonemes,
  }));
}

function createCompletion(word: Word, distance: number): WordMatch {
  return {
    word,
    distance: distance + COMPLETION_DISTANCE,
    isSameForm: false,
    isApproximate: false,
  };
}

/** Matches `term` as a complete word: its inflections, spelling variants and compounds. */
export function matchWholeWord(vocabulary: Vocabulary, term: Term): WordMatch[] {
  return findReadings(vocabulary, term).flatMap((reading) => matchReading(vocabulary, reading));
}

/** Matches `term` as the start of a word. */
function matchPrefix(vocabulary: Vocabulary, term: Term): WordMatch[] {
  const { kind, phonemes, soundKey } = term;
  if (kind === 'latin') {
    return findBySoundPrefix(vocabulary, soundKey).map((word) => {
      const wordStart = word.phonemes.slice(0, phonemes.length);
      return createCompletion(word, measureSoundDistance(phonemes, wordStart));
    });
  }
  // A Tamil keyboard shows a bare consonant, which ends in `a`, until its vowel sign is typed.
  const prefix = phonemes.replace(/(.)a$/, '$1');
  return findByPhonemePrefix(vocabulary, prefix).map((word) => createCompletion(word, 0));
}

/** True when `term` is a word of the text, or is the lemma of one and does not look cut off. */
function isFinishedWord(
  { kind, phonemes, soundKey }: Term,
  matches: readonly WordMatch[],
): boolean {
  if (kind !== 'number' && phonemes.length < MIN_WORD_LENGTH) {
    return false;
  }
  return matches.some(
    ({ word, isSameForm }) =>
      isSameForm || (!soundKey.endsWith('a') && getLemmaSoundKeys(word).includes(soundKey)),
  );
}

/**
 * Matches `term` as a complete word and, unless it is a finished one, as the start of a word.
 * Completing a finished word would bury அரசு under அரசியல்.
 */
export function matchTerm(vocabulary: Vocabulary, term: Term): WordMatch[] {
  const matches = matchWholeWord(vocabulary, term);
  return isFinishedWord(term, matches) ? matches : matches.concat(matchPrefix(vocabulary, term));
}

/** Matches `term` as a misspelling. */
export function matchSimilarWord(vocabulary: Vocabulary, term: Term): WordMatch[] {
  return findSimilarReadings(vocabulary, term).flatMap((reading) =>
    matchReading(vocabulary, reading),
  );
}
