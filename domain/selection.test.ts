import {
  extendToNext,
  extendToSentence,
  reduceSelection,
  removeLastWord,
} from '@/domain/selection';
import { splitWords } from '@/utils/text';

const WORDS = splitWords('aa bb cc. dd ee.');
const SENTENCES = [
  { start: 0, end: 9 },
  { start: 10, end: 16 },
];
const SELECTION = { paragraphIndex: 0, range: WORDS[1], dragAnchor: null };

describe('dragging', () => {
  const dragged = { paragraphIndex: 0, range: { start: 3, end: 16 }, dragAnchor: WORDS[1] };
  const drag = { type: 'drag', paragraphIndex: 0 };

  test('back towards the anchor shrinks the selection', () => {
    expect(reduceSelection(dragged, { ...drag, word: WORDS[2] }).range).toEqual({
      start: 3,
      end: 9,
    });
  });

  test('past the anchor selects backwards from it', () => {
    expect(reduceSelection(dragged, { ...drag, word: WORDS[0] }).range).toEqual({
      start: 0,
      end: 5,
    });
  });

  test('within one word keeps the same state', () => {
    expect(reduceSelection(dragged, { ...drag, word: WORDS[4] })).toBe(dragged);
  });

  test('in another paragraph is ignored', () => {
    expect(reduceSelection(dragged, { ...drag, paragraphIndex: 1, word: WORDS[0] })).toBe(dragged);
  });
});

describe('tapping', () => {
  const tap = { type: 'tap', paragraphIndex: 0, word: WORDS[3] };

  test('another word extends the selection', () => {
    expect(reduceSelection(SELECTION, tap).range).toEqual({ start: 3, end: 12 });
  });

  test('a selected word clears the selection', () => {
    expect(reduceSelection(SELECTION, { ...tap, word: WORDS[1] })).toBeNull();
  });

  test('another paragraph clears the selection', () => {
    expect(reduceSelection(SELECTION, { ...tap, paragraphIndex: 1 })).toBeNull();
  });

  test('plain text selects nothing', () => {
    expect(reduceSelection(null, tap)).toBeNull();
  });

  test('a highlight selects all of it', () => {
    expect(reduceSelection(null, { ...tap, highlight: SENTENCES[1] }).range).toEqual({
      start: 10,
      end: 16,
    });
  });
});

test('a word extends to its sentence', () => {
  expect(extendToSentence(WORDS[1], SENTENCES)).toEqual({ start: 0, end: 9 });
});

test('a whole sentence extends over the next', () => {
  expect(extendToSentence(SENTENCES[0], SENTENCES)).toEqual({ start: 0, end: 16 });
});

test('a selection does not extend past its paragraph', () => {
  expect(extendToNext(WORDS[4], WORDS)).toEqual({ start: 13, end: 16 });
});

test('the only selected word is not removed', () => {
  expect(removeLastWord(WORDS[1], WORDS)).toEqual({ start: 3, end: 5 });
});
