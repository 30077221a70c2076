import { findQuestion, QUESTIONS } from '@/content/questions';
import { buildQuestionDraft, buildSelectionDraft } from '@/domain/cardDrafts';

function buildDraft(sentence: string, start: number, end: number) {
  return buildSelectionDraft({ articleId: 'midday-meals', sentence, selection: { start, end } });
}

describe('buildSelectionDraft', () => {
  test('blanks a part of the sentence and makes it the back', () => {
    expect(buildDraft('அது 1956 இல் வந்தது.', 4, 8)).toEqual({
      front: 'அது _____ இல் வந்தது.',
      back: '1956',
      articleId: 'midday-meals',
    });
  });

  test('blanks only the selected occurrence of a repeated word', () => {
    expect(buildDraft('படி படி என்றார்.', 4, 7).front).toBe('படி _____ என்றார்.');
  });

  test('leaves the punctuation that ends the selection on the front', () => {
    expect(buildDraft('ஆண்டு 1956.', 6, 11)).toMatchObject({ front: 'ஆண்டு _____.', back: '1956' });
  });

  test('makes a whole sentence the front', () => {
    expect(buildDraft('ஆண்டு 1956.', 0, 11)).toMatchObject({ front: 'ஆண்டு 1956.', back: '' });
  });
});

describe('buildQuestionDraft', () => {
  test('pairs the prompt with the correct option', () => {
    expect(buildQuestionDraft(findQuestion('birth-in-virudhupatti-1'))).toEqual({
      front: 'காமராசர் பிறந்த நாள் எது?',
      back: '1903 ஜூலை 15',
      articleId: 'birth-in-virudhupatti',
    });
  });

  test('accepts every bundled question', () => {
    expect(() => QUESTIONS.map(buildQuestionDraft)).not.toThrow();
  });
});
