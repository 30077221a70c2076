import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';

import { QUESTIONS } from '@/content/questions';
import { insertRows } from '@/database/statements';
import type { Transaction } from '@/types/database';
import type { CardReview, StudyCard } from '@/types/studyCards';
import { toDateKey } from '@/utils/date';

const CARD_COUNT = 12;
const DUE_CARD_COUNT = 4;
const ATTEMPTS = [
  { mode: 'timed', daysAgo: 1, questionCount: 10, score: 8, durationSec: 96 },
  { mode: 'daily', daysAgo: 1, questionCount: 5, score: 4, durationSec: 48 },
  { mode: 'daily', daysAgo: 2, questionCount: 5, score: 3, durationSec: 65 },
];

export async function insertSampleStudy(transaction: Transaction, now: Date): Promise<void> {
  const reviewDate = subDays(now, 2);
  const cards = QUESTIONS.slice(0, CARD_COUNT).map((question, index): StudyCard => ({
    id: question.id,
    front: question.promptTa,
    back: question.options[question.correctIndex] ?? '',
    articleId: question.articleId,
    box: index < DUE_CARD_COUNT ? 2 : 3,
    dueDate: toDateKey(index < DUE_CARD_COUNT ? now : addDays(now, 2)),
    lastReviewed: reviewDate.toISOString(),
    createdAt: subDays(now, 5).toISOString(),
  }));
  const reviews = cards.map((card): CardReview => ({
    id: card.id,
    cardId: card.id,
    grade: 'good',
    localDate: toDateKey(reviewDate),
    reviewedAt: reviewDate.toISOString(),
  }));
  const attempts = ATTEMPTS.map(({ daysAgo, questionCount, ...attempt }) => {
    const questions = QUESTIONS.slice(0, questionCount);
    const answers = questions.map(({ correctIndex }, index) =>
      index < attempt.score ? correctIndex : (correctIndex + 1) % 4,
    );
    return {
      ...attempt,
      id: `${attempt.mode}-${daysAgo}`,
      date: toDateKey(subDays(now, daysAgo)),
      questionIds: JSON.stringify(questions.map((question) => question.id)),
      answers: JSON.stringify(answers),
      finishedAt: subDays(now, daysAgo).toISOString(),
    };
  });

  await insertRows(transaction, 'studyCards', cards);
  await insertRows(transaction, 'cardReviews', reviews);
  await insertRows(transaction, 'quizAttempts', attempts);
  await insertRows(transaction, 'earnedBadges', [
    { badgeId: 'timed-quiz-eight', earnedAt: subDays(now, 1).toISOString() },
  ]);
}
