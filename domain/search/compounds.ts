import type { Word } from '@/domain/search/types';
import { getLemmas, type Vocabulary } from '@/domain/search/vocabulary';

/** In phonemes. A shorter word is part of too many unrelated ones: படை ends அடிப்படை. */
const MIN_FIRST_PART_LENGTH = 4;
const MIN_LAST_PART_LENGTH = 5;
/** The second word doubles its first consonant: பள்ளி + க்கூடம். க்குள் and க்குரிய are suffixes. */
const SECOND_WORD_PATTERN = /^(?!kku[Lr])([kctp])\1.{3}/;

/** Every lemma must have the second word, or the dative in பள்ளிக்கும் would count as one. */
function startsWithPart(word: Word, part: string): boolean {
  return (
    word.phonemes.startsWith(part) &&
    getLemmas(word).every((lemma) => SECOND_WORD_PATTERN.test(lemma.slice(part.length)))
  );
}

/** A word that ends in `a` is more often a participle than a noun: புறப்பட்ட has no பட்டம். */
function endsWithPart(word: Word, part: string): boolean {
  const ending = part.charAt(0) + part;
  return (
    part.length >= MIN_LAST_PART_LENGTH &&
    !word.phonemes.endsWith('a') &&
    getLemmas(word).some((lemma) => lemma.endsWith(ending))
  );
}

/** Returns the words that join `part` to another: பள்ளிக்கூடம், தொடக்கப்பள்ளி, இப்பள்ளி. */
export function findCompounds(vocabulary: Vocabulary, part: string): Word[] {
  if (part.length < MIN_FIRST_PART_LENGTH) {
    return [];
  }
  const stem = part.slice(0, -1);
  return vocabulary.compoundCandidates.filter(
    (word) =>
      word.phonemes.includes(stem) && (startsWithPart(word, part) || endsWithPart(word, part)),
  );
}
