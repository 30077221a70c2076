import { distance } from 'fastest-levenshtein';

import { applyRules, type RewriteRule } from '@/domain/search/phonemes';

/** Removes the distinctions that Latin letters cannot show. */
const PRONUNCIATION_RULES: readonly RewriteRule[] = [
  [/L/g, 'l'], // ள, ல
  [/R/g, 'r'], // ற, ர
  [/[NJ]/g, 'n'], // ண, ஞ, ன
  [/Gk?/g, 'nk'], // சிங், "sing"
  [/Y/g, 'ay'], // ஐ, அய்
  [/rr|T+rT+r/g, 'Tr'], // வெற்றி, "vetri"
  [/nr/g, 'nTr'], // மன்றம், "mandram"
];

/** Removes, from a pronunciation in lower case, the distinctions that typists often omit. */
const SOUND_KEY_RULES: readonly RewriteRule[] = [
  [/z/g, 'l'], // "tamizh", "tamil"
  [/^y(?=e)/, ''], // "yezhai", "ezhai"
  [/ey(?![aeiouy])/g, 'e'], // "seythi", "sethi"
  [/([oO])yi/g, '$1vi'], // கோயில், கோவில்
  [/tc/g, 'c'], // "aatchi", "aachi"
  [/(\D)\1+/g, '$1'], // "thittam", "thitam"
  [/([kctpv](?=r)|[kctpvnmrl](?=y))/g, '$1i'], // "indra", "indira"; "satya", "sathiya"
];

/**
 * Returns a key that the likely spellings of one word share in both scripts. Lower case merges
 * long vowels with short ones, and ட with த.
 */
export function createSoundKey(phonemes: string): string {
  return applyRules(applyRules(phonemes, PRONUNCIATION_RULES).toLowerCase(), SOUND_KEY_RULES);
}

/** Like the sound key, but keeps vowel length and ட, which a Tamil typist does not confuse. */
export function createSpellingKey(phonemes: string): string {
  return applyRules(applyRules(phonemes, PRONUNCIATION_RULES), SOUND_KEY_RULES);
}

/** Counts the audible differences: "mathiya" is at 0 from மதிய and at 1 from மத்திய. */
export function measureSoundDistance(firstPhonemes: string, secondPhonemes: string): number {
  return distance(
    applyRules(firstPhonemes, PRONUNCIATION_RULES),
    applyRules(secondPhonemes, PRONUNCIATION_RULES),
  );
}
