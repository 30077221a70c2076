import { distance as measureEditDistance } from 'fastest-levenshtein';

import { MAX_ENDING_CHANGE } from '@/domain/search/lemmas';
import { createSpellingKey, measureSoundDistance } from '@/domain/search/sounds';
import type { Term, Word } from '@/domain/search/types';
import {
  findByInitialSound,
  findByPhonemePrefix,
  findBySoundPrefix,
  getLemmas,
  getLemmaSoundKeys,
  getSoundKey,
  type Vocabulary,
} from '@/domain/search/vocabulary';

/** A Tamil word that a term may stand for. */
export interface Reading {
  phonemes: string;
  distance: number;
  isApproximate: boolean;
}

/** Tamil spellings with one sound key this long are one word; பல்லி and பள்ளி are shorter. */
const MIN_DISTINCTIVE_KEY_LENGTH = 8;
/** A misspelling may have one edit for every so many sounds. Latin spelling is looser. */
const SOUNDS_PER_LATIN_EDIT = 4;
const SOUNDS_PER_TAMIL_EDIT = 6;
const MAX_EDIT_COUNT = 3;
const MIN_CONSONANT_COUNT = 3;
/** A misspelling keeps its first sound. In Latin letters it may swap it within a group. */
const CONFUSABLE_INITIALS = [
  ['a', 'e', 'i', 'o', 'u', 'y'], // "elavasam", இலவசம்
  ['c', 'k'], // "george", ஜார்ஜ்
];

function findLemmasBySoundKey(
  words: readonly Word[],
  isMatch: (soundKey: string) => boolean,
): string[] {
  const lemmas = words.flatMap((word) => {
    const soundKeys = getLemmaSoundKeys(word);
    return getLemmas(word).filter((_, index) => isMatch(soundKeys[index] ?? ''));
  });
  return [...new Set(lemmas)];
}

function findHomophones(vocabulary: Vocabulary, { soundKey }: Term): string[] {
  const stem = soundKey.slice(0, Math.max(1, soundKey.length - MAX_ENDING_CHANGE));
  const words = findBySoundPrefix(vocabulary, stem);
  return findLemmasBySoundKey(words, (lemmaKey) => lemmaKey === soundKey);
}

/** A lemma that the text has only in inflected forms may not be a word, so it counts as farther. */
function measureReadingDistance(vocabulary: Vocabulary, term: Term, phonemes: string): number {
  const isWordOfText = findByPhonemePrefix(vocabulary, phonemes).some(
    (word) => word.phonemes === phonemes,
  );
  return measureSoundDistance(term.phonemes, phonemes) + (isWordOfText ? 0 : 1);
}

/** Returns the words that `term` is an accepted spelling of. */
export function findReadings(vocabulary: Vocabulary, term: Term): Reading[] {
  if (term.kind === 'latin') {
    return findHomophones(vocabulary, term).map((phonemes) => ({
      phonemes,
      distance: measureReadingDistance(vocabulary, term, phonemes),
      isApproximate: false,
    }));
  }
  const spellingKey = createSpellingKey(term.phonemes);
  const variants =
    spellingKey.length < MIN_DISTINCTIVE_KEY_LENGTH
      ? []
      : findHomophones(vocabulary, term).filter(
          (other) => createSpellingKey(other) === spellingKey,
        );
  return Array.from(new Set([term.phonemes, ...variants]), (phonemes) => ({
    phonemes,
    distance: 0,
    isApproximate: false,
  }));
}

function findByEditDistance(candidates: readonly Word[], { kind, soundKey }: Term): string[] {
  const soundsPerEdit = kind === 'latin' ? SOUNDS_PER_LATIN_EDIT : SOUNDS_PER_TAMIL_EDIT;
  const editLimit = Math.min(Math.floor(soundKey.length / soundsPerEdit), MAX_EDIT_COUNT);
  const countEdits = (otherKey: string): number => measureEditDistance(soundKey, otherKey);
  // Comparing the start of each word, which can cost one more edit, avoids finding every lemma.
  const words = candidates.filter((word) => {
    const wordKey = getSoundKey(word);
    return (
      wordKey.length >= soundKey.length - editLimit &&
      countEdits(wordKey.slice(0, soundKey.length)) <= editLimit + 1
    );
  });
  const editCount = Math.min(editLimit, ...words.flatMap(getLemmaSoundKeys).map(countEdits));
  return findLemmasBySoundKey(words, (lemmaKey) => countEdits(lemmaKey) === editCount);
}

/** English spelling says little about vowels: "committee", கமிட்டி; "february", பிப்ரவரி. */
function findByConsonants(candidates: readonly Word[], soundKey: string): string[] {
  const consonants = soundKey.match(/[kctpnmrl]/g) ?? [];
  if (consonants.length < MIN_CONSONANT_COUNT) {
    return [];
  }
  const pattern = new RegExp(['^', ...consonants, '$'].join('[aeiouyv]*'));
  return candidates.filter((word) => pattern.test(getSoundKey(word))).map((word) => word.phonemes);
}

function findSimilarSpellings(vocabulary: Vocabulary, term: Term): string[] {
  const initial = term.soundKey.charAt(0);
  if (term.kind !== 'latin') {
    return findByEditDistance(findByInitialSound(vocabulary, initial), term);
  }
  const initials = CONFUSABLE_INITIALS.find((sounds) => sounds.includes(initial)) ?? [initial];
  const candidates = initials.flatMap((sound) => findByInitialSound(vocabulary, sound));
  const nearest = findByEditDistance(candidates, term);
  return nearest.length > 0 ? nearest : findByConsonants(candidates, term.soundKey);
}

/** Returns the words of the text that `term` is the likeliest misspelling of. */
export function findSimilarReadings(vocabulary: Vocabulary, term: Term): Reading[] {
  return findSimilarSpellings(vocabulary, term).map((phonemes) => ({
    phonemes,
    distance: measureReadingDistance(vocabulary, term, phonemes),
    isApproximate: true,
  }));
}
