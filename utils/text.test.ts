import { countLetters, normalizeText, splitWords } from '@/utils/text';

test('a consonant with its vowel sign counts as one letter', () => {
  expect(countLetters('பள்ளிக்கூடங்களை')).toBe(9);
});

test('surrounding whitespace is not counted', () => {
  expect(countLetters('  கல்வி\n')).toBe(3);
});

test('a two-part vowel sign is composed', () => {
  expect(normalizeText('க\u0bc6\u0bbe')).toBe('க\u0bca');
});

test('a word keeps its punctuation', () => {
  expect(splitWords('ஆம்,  சரி.')).toEqual([
    { start: 0, end: 4 },
    { start: 6, end: 10 },
  ]);
});
