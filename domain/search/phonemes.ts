/**
 * Converts both scripts to one ASCII character per phoneme: கல்வியில் and "kalviyil" both become
 * `kalviyil`. A suffix is then a plain string ending, although the script fuses it with the stem.
 */

export type RewriteRule = readonly [pattern: RegExp, replacement: string];

/** A capital is a long vowel or a diphthong. */
// prettier-ignore
const VOWELS: Record<string, string> = {
  'அ': 'a', 'ஆ': 'A', 'இ': 'i', 'ஈ': 'I', 'உ': 'u', 'ஊ': 'U',
  'எ': 'e', 'ஏ': 'E', 'ஐ': 'Y', 'ஒ': 'o', 'ஓ': 'O', 'ஔ': 'av', 'ஃ': '',
};

/** Each sign replaces the `a` that a bare consonant carries. */
// prettier-ignore
const VOWEL_SIGNS: Record<string, string> = {
  '்': '', 'ா': 'A', 'ி': 'i', 'ீ': 'I', 'ு': 'u', 'ூ': 'U',
  'ெ': 'e', 'ே': 'E', 'ை': 'Y', 'ொ': 'o', 'ோ': 'O', 'ௌ': 'av',
};

/** Letters that writers interchange share a phoneme: காமராஜர்/காமராசர், இயக்குநர்/இயக்குனர். */
// prettier-ignore
const CONSONANTS: Record<string, string> = {
  'க': 'k', 'ங': 'G', 'ச': 'c', 'ஞ': 'J', 'ட': 'T', 'ண': 'N', 'த': 't', 'ந': 'n', 'ப': 'p',
  'ம': 'm', 'ய': 'y', 'ர': 'r', 'ல': 'l', 'வ': 'v', 'ழ': 'z', 'ள': 'L', 'ற': 'R', 'ன': 'n',
  'ஜ': 'c', 'ஶ': 'c', 'ஷ': 'c', 'ஸ': 'c', 'ஹ': 'k',
};

/** The likeliest reading of Latin letters. The longest entry wins; other letters stay as typed. */
// prettier-ignore
const LATIN_SPELLINGS: Record<string, string> = {
  aa: 'A', ee: 'I', ii: 'I', oo: 'U', uu: 'U', ae: 'E', oa: 'O',
  ai: 'Y', aai: 'Ay', ei: 'ey', oi: 'oy', ia: 'iya', iaa: 'iyA', io: 'iyo', iu: 'iyu',
  au: 'av', ou: 'av', ow: 'av',
  g: 'k', gh: 'k', kh: 'k', h: 'k', q: 'k', c: 'k', ck: 'kk', x: 'kc',
  s: 'c', sh: 'c', ch: 'c', cch: 'cc', j: 'c', jh: 'c', ce: 'ce', ci: 'ci',
  t: 'T', d: 'T', th: 't', dh: 't', tth: 'tt', ddh: 'tt',
  b: 'p', bh: 'p', ph: 'p', f: 'p', w: 'v', zh: 'z', gn: 'J',
};

/** English spelling habits that depend on the neighbouring letters. */
const ENGLISH_SPELLING_RULES: readonly RewriteRule[] = [
  [/([aeiou])h(?![aeiou])/g, '$1'], // "nehru", "karuppiah"
  [/([^aeiouy])y$/, '$1i'], // "swamy"
];

/** Alternative spellings of one word, as rewrites of its phonemes. */
const SPELLING_VARIANTS: readonly RewriteRule[] = [
  [/^[rl]/, 'i$&'], // ராஜாஜி, இராஜாஜி; லட்சம், இலட்சம்
  [/ayy/g, 'Yy'], // அய்யா, ஐயா
];

const LATIN_PATTERN = new RegExp(
  Object.keys(LATIN_SPELLINGS)
    .sort((first, second) => second.length - first.length)
    .join('|'),
  'g',
);
const TAMIL_DIGITS = '௦௧௨௩௪௫௬௭௮௯';

/** Applies `rules` to `text` in order. */
export function applyRules(text: string, rules: readonly RewriteRule[]): string {
  return rules.reduce((result, rule) => result.replace(rule[0], rule[1]), text);
}

/** Returns the phonemes of the Tamil letters in `text`, keeping all other characters. */
export function transcribeTamil(text: string): string {
  let phonemes = '';
  for (let index = 0; index < text.length; index += 1) {
    const character = text.charAt(index);
    const consonant = CONSONANTS[character];
    if (consonant !== undefined) {
      phonemes += consonant + (VOWEL_SIGNS[text.charAt(index + 1)] ?? 'a');
    } else if (VOWEL_SIGNS[character] === undefined) {
      phonemes += VOWELS[character] ?? character;
    }
  }
  return phonemes;
}

function transcribeLatin(text: string): string {
  return applyRules(text, ENGLISH_SPELLING_RULES).replace(
    LATIN_PATTERN,
    (letters) => LATIN_SPELLINGS[letters] ?? letters,
  );
}

export function hasLatinLetter(token: string): boolean {
  return /[a-z]/.test(token);
}

export function isNumberToken(token: string): boolean {
  return /^[0-9௦-௯]/.test(token);
}

/** Returns the phonemes of a normalized `token`, or the ASCII digits of a number. */
export function transcribeToken(token: string): string {
  if (isNumberToken(token)) {
    return token
      .replace(/[௦-௯]/g, (digit) => String(TAMIL_DIGITS.indexOf(digit)))
      .replace(/\D/g, '');
  }
  const phonemes = transcribeTamil(hasLatinLetter(token) ? transcribeLatin(token) : token);
  return applyRules(phonemes, SPELLING_VARIANTS);
}
