import { findVariantSpellings } from '@/scripts/content/spelling';

test.each([
  ['ராஜாஜி வந்தார்', 'ராஜாஜி'],
  ['காமராஜரின் ஆட்சி', 'காமராஜர்'],
  ['வேதாரணியத்தில்', 'வேதாரணியம்'],
])('%s uses the variant %s', (text, expected) => {
  expect(findVariantSpellings(text)).toContain(expected);
});

test.each([
  ['a preferred spelling that ends with a variant', 'இராஜாஜி'],
  ['a preferred name that starts with a variant', 'காமராஜர் துறைமுகத்தில்'],
  ['a shortened name', 'நேரு'],
  ['an alias', 'சத்தியமூர்த்தி சாகர்'],
  ['another word with the same prefix', 'முதல் அமைச்சரவை'],
])('%s is accepted', (_, text) => {
  expect(findVariantSpellings(text)).toEqual([]);
});
