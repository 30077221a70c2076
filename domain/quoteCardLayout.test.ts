import fc from 'fast-check';

import { layOutCardText } from '@/domain/quoteCardLayout';

/** Measures `text` in a font whose letters and space are all 1 em wide. */
function measureText(text, creditWidthEm = 10) {
  const words = text.split(' ').map((word) => ({ text: word, widthEm: word.length + 1 }));
  return { words, creditWidthEm };
}

function repeatWord(word, count) {
  return Array(count).fill(word).join(' ');
}

describe('the font size', () => {
  test('is the requested one when the text fits', () => {
    expect(layOutCardText(measureText('aaa bbb'), 30).fontSize).toBe(30);
  });

  test('defaults to 90 % of the largest that fits', () => {
    expect(layOutCardText(measureText('aaa'))).toMatchObject({ fontSize: 36, maxFontSize: 40 });
  });

  test('shrinks until every line fits the height', () => {
    expect(layOutCardText(measureText(repeatWord('aaa', 32)), 40).fontSize).toBe(15);
  });

  test('shrinks until the widest word fits one line', () => {
    expect(layOutCardText(measureText('aaaaaaaaaaaaa'), 40).fontSize).toBe(20);
  });

  test.each([
    [1, 12],
    [500, 40],
  ])('%i from a backup is clamped to %i', (requestedFontSize, expectedFontSize) => {
    expect(layOutCardText(measureText('aaa'), requestedFontSize).fontSize).toBe(expectedFontSize);
  });
});

describe('there is no layout', () => {
  test('for more lines than fit at the minimum size', () => {
    expect(layOutCardText(measureText(repeatWord('aaa', 51)))).toBeNull();
  });

  test('for a word that is wider than the card at the minimum size', () => {
    expect(layOutCardText(measureText('a'.repeat(23)))).toBeNull();
  });
});

test('lines are balanced instead of leaving one word on the last', () => {
  expect(layOutCardText(measureText('aaa bbb ccc ddd'), 20).lines).toEqual(['aaa bbb', 'ccc ddd']);
});

describe('the credit', () => {
  test('shrinks to fit one line', () => {
    expect(layOutCardText(measureText('aaa', 28), 30).creditFontSize).toBe(10);
  });

  test('stays smaller than the quote', () => {
    expect(layOutCardText(measureText('aaa'), 12).creditFontSize).toBe(11);
  });
});

describe('any text at any requested size', () => {
  const textArbitrary = fc
    .array(fc.stringMatching(/^[a-z]{1,10}$/), { minLength: 1, maxLength: 20, size: 'max' })
    .map((words) => words.join(' '));

  function assertForAnyLayout(assertLayout) {
    const property = fc.property(
      textArbitrary,
      fc.integer({ min: 1, max: 60 }),
      (text, fontSize) => {
        assertLayout(layOutCardText(measureText(text), fontSize), text);
      },
    );
    fc.assert(property, { seed: 1 });
  }

  test('keeps every word whole and in order', () => {
    assertForAnyLayout(({ lines }, text) => expect(lines.join(' ')).toBe(text));
  });

  test('fits the width of the text area', () => {
    assertForAnyLayout(({ lines, fontSize }) =>
      expect(Math.max(...lines.map((line) => line.length)) * fontSize).toBeLessThanOrEqual(296),
    );
  });

  test('fits the height above the credit', () => {
    assertForAnyLayout(({ lines, fontSize }) =>
      expect(lines.length * fontSize * 1.5).toBeLessThanOrEqual(182),
    );
  });
});
