import type { CardReview, StudyCard } from '@/types/studyCards';

/** The default is a new card that is due on the date of `TEST_NOW`. */
export function buildStudyCard(overrides: Partial<StudyCard> = {}): StudyCard {
  return {
    id: 'card-1',
    front: 'அரசியல் குரு யார்?',
    back: 'சத்தியமூர்த்தி',
    articleId: null,
    box: 1,
    dueDate: '2027-07-15',
    lastReviewed: null,
    createdAt: '2027-07-10T04:30:00.000Z',
    ...overrides,
  };
}

export function buildCardReview(overrides: Partial<CardReview> = {}): CardReview {
  return {
    id: 'review-1',
    cardId: 'card-1',
    grade: 'good',
    localDate: '2027-07-14',
    reviewedAt: '2027-07-14T04:30:00.000Z',
    ...overrides,
  };
}
