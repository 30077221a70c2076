import { glossary } from '@/scripts/content/evidence';

/** Glossary variants that are other names rather than other spellings, so text may mention them. */
const ALIASES = [
  'கிங் மேக்கர்',
  'எம்.ஜி.ஆர்.',
  'மெட்ராஸ்',
  'ஸ்தாபன காங்கிரஸ்',
  'கே-பிளான்',
  'சென்னை ஐ.ஐ.டி.',
  'நிலச் சீர்திருத்தச் சட்டம்',
  'பாரத மிகுமின் நிறுவனம்',
  'பெல்',
  'இணைப்புப் பெட்டித் தொழிற்சாலை',
  'சத்தியமூர்த்தி சாகர்',
];

/**
 * Matches `name` at the start of a word, also when inflected: a case suffix drops a final ம்
 * and replaces any other final pulli with a vowel sign.
 */
function buildNamePattern(name: string): RegExp {
  const stem = name
    .replaceAll('.', '\\.')
    .replace(/ம்$/, '')
    .replace(/\u0BCD$/, '\\p{M}');
  return new RegExp(`(?<![\\p{L}\\p{M}])${stem}`, 'gu');
}

function containsName(text: string, name: string): boolean {
  return buildNamePattern(name).test(text);
}

function removeName(text: string, name: string): string {
  return text.replace(buildNamePattern(name), '');
}

/** A shorter or longer form of a name (நேரு, மு. கருணாநிதி) spells it the same way. */
function isSameSpelling(name: string, variant: string): boolean {
  return containsName(name, variant) || containsName(variant, name);
}

const preferredNames = glossary.map((entry) => entry.tamil);

/** `exceptions` holds the preferred names that contain the variant, such as காமராஜர் துறைமுகம். */
const disallowedVariants = glossary
  .flatMap(({ tamil, variants }) => variants.filter((variant) => !isSameSpelling(tamil, variant)))
  .filter((variant) => !ALIASES.includes(variant))
  .map((variant) => ({
    variant,
    exceptions: preferredNames.filter((name) => containsName(name, variant)),
  }));

/** Returns the glossary variants that `text` uses in place of the preferred spelling. */
export function findVariantSpellings(text: string): string[] {
  return disallowedVariants
    .filter(({ variant, exceptions }) => containsName(exceptions.reduce(removeName, text), variant))
    .map(({ variant }) => variant);
}
