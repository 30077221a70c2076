import fc from 'fast-check';

import { createSnippet } from '@/domain/search/snippet';
import { splitWords } from '@/utils/text';

const FILLER = 'அவர்களுக்கு '.repeat(12);

test('keeps a short paragraph whole', () => {
  expect(createSnippet('மதிய உணவு', [{ start: 5, end: 9 }])).toEqual({
    text: 'மதிய உணவு',
    ranges: [{ start: 5, end: 9 }],
  });
});

test('puts an ellipsis at each cut', () => {
  const { text } = createSnippet(`${FILLER}உணவு ${FILLER}`, [{ start: 144, end: 148 }]);

  expect(text).toMatch(/^…(அவர்களுக்கு ){2}உணவு( அவர்களுக்கு){3}…$/);
});

test('puts no ellipsis after a full stop', () => {
  expect(createSnippet('அவர் வந்தார். '.repeat(12), []).text).toMatch(/வந்தார்\.$/);
});

test('shows the opening of a paragraph that has no match', () => {
  expect(createSnippet(`முதல் ${FILLER}`, []).text).toMatch(/^முதல் .*…$/);
});

test('prefers the part with the most matches', () => {
  const paragraph = `உணவு ${FILLER}மதிய உணவு`;
  const ranges = [
    { start: 0, end: 4 },
    { start: 149, end: 153 },
    { start: 154, end: 158 },
  ];

  expect(createSnippet(paragraph, ranges).text).toContain('மதிய உணவு');
});

describe('for any paragraph and matched word', () => {
  const wordsArbitrary = fc.array(
    fc.constantFrom('பள்ளிக்கூடங்களை', 'ஊர்', '1954இல்', 'கொடுத்தார்.', 'கௌ'.repeat(60)),
    { minLength: 1, maxLength: 40 },
  );

  function assertSnippets(check) {
    const property = fc.property(wordsArbitrary, fc.nat(), (words, number) => {
      const paragraph = words.join(' ');
      const index = number % words.length;
      check(createSnippet(paragraph, [splitWords(paragraph)[index]]), words, words[index]);
    });
    fc.assert(property, { seed: 1903 });
  }

  test('the range marks that word', () => {
    assertSnippets(({ text, ranges }, _, matchedWord) => {
      expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual([matchedWord]);
    });
  });

  test('no word is cut', () => {
    assertSnippets(({ text }, words) => {
      expect(words).toEqual(expect.arrayContaining(text.replaceAll('…', '').split(' ')));
    });
  });
});
