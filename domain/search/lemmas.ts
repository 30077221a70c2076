import {
  CHANGES_BEFORE_CONSONANT,
  CHANGES_BEFORE_VOWEL,
  type EndingChange,
  LEMMA_VARIANTS,
  QUALIFIER_ENDINGS,
  SANDHI_CONSONANTS,
  SUFFIX_LAYERS,
  TENSE_MARKERS,
  VERB_ENDINGS,
} from '@/domain/search/grammar';
import { transcribeTamil } from '@/domain/search/phonemes';

interface PhonemeChange {
  ending: string;
  replacement: string;
}

/** A word begins with each of its lemmas, except for at most this many final phonemes. */
export const MAX_ENDING_CHANGE = 2;

const STARTS_WITH_VOWEL = /^[aAiIuUeEYoO]/;
/** One short syllable doubles its consonant before a vowel, so கலை is not கல் with a suffix. */
const SHORT_SYLLABLE = /^[^aAiIuUeEYoO]?[aiueo].?$/;
/** A stem of one letter is nearly always an accident. Those in ஐ are words: கை, பை, வை. */
const SINGLE_LETTER = /^[^aAiIuUeEYoO]?[aAiIuUeEoO]?$/;

function transcribeChanges(changes: readonly EndingChange[]): PhonemeChange[] {
  return changes.map(([ending, replacement]) => ({
    ending: transcribeTamil(ending),
    replacement: transcribeTamil(replacement),
  }));
}

const suffixLayers = SUFFIX_LAYERS.map((suffixes) => suffixes.map(transcribeTamil));
const changesBeforeVowel = transcribeChanges(CHANGES_BEFORE_VOWEL);
const changesBeforeConsonant = transcribeChanges(CHANGES_BEFORE_CONSONANT);
const qualifierEndings = transcribeChanges(QUALIFIER_ENDINGS);
const lemmaVariants = transcribeChanges(LEMMA_VARIANTS);
const sandhiConsonants = transcribeChanges(SANDHI_CONSONANTS.map((ending) => [ending, '']));
const verbEndings = transcribeChanges(VERB_ENDINGS.map((ending) => [ending, '']));
const tenseMarkers = transcribeChanges(TENSE_MARKERS);

function applyChanges(stem: string, changes: readonly PhonemeChange[]): string[] {
  return changes
    .filter(({ ending }) => stem.endsWith(ending))
    .map(({ ending, replacement }) => stem.slice(0, stem.length - ending.length) + replacement);
}

function removeSuffix(form: string, suffix: string): string[] {
  const stem = form.slice(0, -suffix.length);
  if (!STARTS_WITH_VOWEL.test(suffix)) {
    const restoredStems = applyChanges(stem, changesBeforeConsonant);
    return restoredStems.length > 0 ? restoredStems : [stem];
  }
  // ஐ follows ம் only after a long vowel, as in முகாமை, so பெருமை is not பெரும் with a suffix.
  const isImpossible = SHORT_SYLLABLE.test(stem) || (suffix === 'Y' && /[aiu]m$/.test(stem));
  return isImpossible ? [] : [stem, ...applyChanges(stem, changesBeforeVowel)];
}

function findVerbRoots(form: string): string[] {
  return applyChanges(form, verbEndings).flatMap((stem) => applyChanges(stem, tenseMarkers));
}

/**
 * Returns `phonemes` and every dictionary form that it could be an inflection of. Without a
 * dictionary some candidates are not words, but an unrelated word rarely produces the same one.
 */
export function findLemmas(phonemes: string): string[] {
  const isPlausible = (form: string): boolean => form === phonemes || !SINGLE_LETTER.test(form);
  const forms = [phonemes, ...applyChanges(phonemes, sandhiConsonants)].filter(isPlausible);
  const qualifiers = forms.flatMap((form) => applyChanges(form, qualifierEndings));
  for (const suffixes of suffixLayers) {
    const stems = forms.flatMap((form) =>
      suffixes
        .filter((suffix) => form.endsWith(suffix))
        .flatMap((suffix) => removeSuffix(form, suffix)),
    );
    forms.push(...stems);
  }
  const variants = forms.flatMap((form) => applyChanges(form, lemmaVariants));
  const lemmas = new Set([...forms, ...qualifiers, ...variants, ...forms.flatMap(findVerbRoots)]);
  return [...lemmas].filter(isPlausible);
}
