import type { QuizQuestion } from '@/types/content';
import { type CardDraft, cardDraftSchema, type SentenceSelection } from '@/types/studyCards';

/** Replaces the answer in the front of a fill-in-the-blank card. */
export const CLOZE_BLANK = '_____';

const TRAILING_PUNCTUATION = /[\s.,;:!?]+$/;

export function buildQuestionDraft(question: QuizQuestion): CardDraft {
  return cardDraftSchema.parse({
    front: question.promptTa,
    back: question.options[question.correctIndex],
    articleId: question.articleId,
  });
}

/**
 * Part of a sentence becomes a fill-in-the-blank card, whose front keeps the punctuation that ends
 * the selection. A whole sentence becomes the front, and the back is left empty.
 */
export function buildSelectionDraft({
  articleId,
  sentence,
  selection: { start, end },
}: SentenceSelection): CardDraft {
  const passage = sentence.slice(start, end);
  if (passage.trim() === sentence.trim()) return { front: passage, back: '', articleId };

  const back = passage.replace(TRAILING_PUNCTUATION, '');
  const front = sentence.slice(0, start) + CLOZE_BLANK + sentence.slice(start + back.length);
  return { front, back, articleId };
}
