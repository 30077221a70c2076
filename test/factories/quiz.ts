import { QUESTIONS } from '@/content/questions';
import { serializeQuiz } from '@/database/quizRows';
import { QUESTION_COUNTS } from '@/domain/quiz';
import { TEST_NOW } from '@/test/database';
import { type ActiveQuiz, type QuizAttempt, UNANSWERED } from '@/types/quiz';

/** Returns a quiz started at `TEST_NOW` whose first `correctCount` answers are correct. */
export function buildActiveQuizRow({
  mode = 'timed',
  correctCount = 0,
  ...overrides
}: Partial<ActiveQuiz> & { correctCount?: number } = {}) {
  const questions = QUESTIONS.slice(0, QUESTION_COUNTS[mode]);
  return serializeQuiz({
    mode,
    localDate: '2027-07-15',
    questionIds: questions.map(({ id }) => id),
    answers: questions.map(({ correctIndex }, index) =>
      index < correctCount ? correctIndex : UNANSWERED,
    ),
    startedAt: TEST_NOW.toISOString(),
    ...overrides,
  });
}

export function buildAttemptRow(overrides: Partial<QuizAttempt> = {}) {
  const { mode = 'daily', date = '2027-07-15', score = 3 } = overrides;
  const questions = QUESTIONS.slice(0, QUESTION_COUNTS[mode]);
  return serializeQuiz({
    id: `${mode}-${date}`,
    mode,
    date,
    questionIds: questions.map(({ id }) => id),
    answers: questions.map(({ correctIndex }, index) =>
      index < score ? correctIndex : (correctIndex + 1) % 4,
    ),
    score,
    durationSec: 48,
    finishedAt: `${date}T04:00:00.000Z`,
    ...overrides,
  });
}
