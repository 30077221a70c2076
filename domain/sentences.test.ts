import fc from 'fast-check';

import { ARTICLES } from '@/content/articles';
import { splitSentences } from '@/domain/sentences';

function getSentenceTexts(text: string) {
  return splitSentences(text).map(({ start, end }) => text.slice(start, end));
}

test('ranges exclude the whitespace around sentences', () => {
  expect(splitSentences(' சரி.\n நன்றி. ')).toEqual([
    { start: 1, end: 5 },
    { start: 7, end: 13 },
  ]);
});

test.each(['', ' \n'])('%j has no sentence', (text) => {
  expect(splitSentences(text)).toEqual([]);
});

test.each([
  ['Tamil initials', 'இயக்குநர் நெ. து. சுந்தரவடிவேலு வந்தார்.'],
  ['joined initials', 'எம்.ஜி. இராமச்சந்திரன் விரிவாக்கினார்.'],
  ['the names of Latin letters', 'எஸ். எஸ். இராமசாமி பேசினார்.'],
  ['Latin initials', 'Dr. K. Kamaraj என்று எழுதினார்.'],
  ['a clipped name', 'இரா. நெடுஞ்செழியன் பேசினார்.'],
  ['a decomposed initial', 'ம. பொ. சிவஞானம் பேசினார்.'.normalize('NFD')],
  ['an initial that is also a word', 'கி. வா. ஜகந்நாதன் எழுதினார்.'],
  ['an initial after a bracket', 'அமைச்சர் (சி. சுப்பிரமணியம்) வந்தார்.'],
  ['initials used as a name', 'வ.உ.சி. அவர்கள் கப்பல் ஓட்டினார்.'],
  ['a bracketed abbreviation', 'நிறுவனம் (ஐ.ஐ.டி.) சென்னையில் உள்ளது.'],
  ['a currency', 'செலவு ரூ. 10 கோடி ஆனது.'],
  ['a unit', 'அவர் 5 கி.மீ. நடந்தார்.'],
  ['a title', 'திரு. காமராசர் வந்தார்.'],
  ['a month', 'அவர் அக். 2 அன்று மறைந்தார்.'],
  ['a decimal', 'எழுத்தறிவு 36.39 விழுக்காடு ஆனது.'],
  ['a list number', '1. பள்ளிகளைத் திறந்தார்.'],
  ['an ellipsis within a clause', 'ஆனால்... அவர் வரவில்லை.'],
  ['a quoted question', '“ஏன் பள்ளிக்குப் போகவில்லை?” என்று கேட்டார்.'],
  ['an unquoted question', 'சாப்பிட்டாயா? எனக் கேட்டார்.'],
  ['a quoted statement', '‘ஆகட்டும், பார்க்கலாம்.’ என்றார் அவர்.'],
])('does not split at %s', (_description, text) => {
  expect(getSentenceTexts(text)).toEqual([text]);
});

test.each([
  ['a question mark', 'ஏன்?', 'பசிதான் காரணம்.'],
  ['repeated marks', 'என்ன வியப்பு?!', 'அவர் வென்றார்.'],
  ['a short word', 'காரணம் இது.', 'மக்கள் ஏற்றனர்.'],
  ['a one-letter word', 'பள்ளிக்கு வா.', 'உணவு உண்டு.'],
  ['a word that can be an abbreviation', 'அது பெரிய எண்.', 'மக்கள் வியந்தனர்.'],
  ['a number', 'அப்போது வயது 72.', 'நாடே வருந்தியது.'],
  ['a digit', 'அப்போது வயது 6.', 'தந்தை மறைந்தார்.'],
  ['a decimal', 'விழுக்காடு 46.1.', 'பின்னர் உயர்ந்தது.'],
  ['a year with a suffix', 'பதவியேற்றது 1954-ல்.', 'பள்ளிகள் திறந்தன.'],
  ['a unit before a pronoun', 'தொலைவு 5 கி.மீ.', 'அவர் நடந்தார்.'],
  ['a closing quote', '“படியுங்கள்.”', 'கூட்டம் கைதட்டியது.'],
  ['a closing bracket', '(இது உண்மை.)', 'மக்கள் அறிவர்.'],
  ['an ellipsis that follows a verb', 'அவர் யோசித்தார்…', 'பிறகு பேசினார்.'],
  ['a question before எனவே', 'பசித்தால் படிக்க முடியுமா?', 'எனவே உணவு தந்தார்.'],
  ['a question before என்றாலும்', 'பணம் ஏது?', 'என்றாலும் தொடங்கினார்.'],
  ['a stop before என்றும்', 'அவர் மறைந்தார்.', 'என்றும் நினைவில் இருப்பார்.'],
])('splits after %s', (_description, first, second) => {
  expect(getSentenceTexts(`${first} ${second}`)).toEqual([first, second]);
});

test('the last sentence needs no final stop', () => {
  expect(getSentenceTexts('அவர் வந்தார். பேசினார்')).toEqual(['அவர் வந்தார்.', 'பேசினார்']);
});

test('every word of any text is in exactly one sentence', () => {
  const word = fc.constantFrom('நெ.', 'வா.', 'அவர்', 'ஏன்?”', 'என்று', '…', '.', '1.', 'இது.', '😀');
  const property = fc.property(fc.array(word), (words) => {
    expect(getSentenceTexts(words.join(' ')).join(' ')).toBe(words.join(' '));
  });

  fc.assert(property, { seed: 1903 });
});

describe('in the bundled articles', () => {
  const sentences = ARTICLES.flatMap(({ bodyTa }) => bodyTa).flatMap(getSentenceTexts);

  test.each([
    ['ends at an initial', /(^|[ .])(\p{L}\p{M}?|எம்|எஸ்|என்|ஆர்)\.$/u],
    ['starts with a quotative', /^(என்று|என்ற|என்றார்|என) /],
    ['runs past the stop after a full word', /[\p{L}\p{M}]{4}[.?!] /u],
    ["approaches Android's limit of 4,000 units", /.{1000}/],
  ])('no sentence %s', (_description, pattern) => {
    expect(sentences.filter((sentence) => pattern.test(sentence))).toEqual([]);
  });
});
