import { screen } from '@testing-library/react-native';

import { findArticle } from '@/content/articles';
import { QUESTIONS } from '@/content/questions';
import { createTestDatabase, TEST_NOW } from '@/test/database';
import { buildAttemptRow } from '@/test/factories/quiz';
import { renderQuizHub } from '@/test/quiz';
import {
  getRequestedScrollOffset,
  HEADER_HEIGHT,
  layOutArticle,
  PARAGRAPH_HEIGHT,
} from '@/test/reader';
import { press, pressAndWait } from '@/test/renderApp';

/** Stores `attempts` and opens the result of today's daily attempt from the hub's list. */
async function renderResult(...attempts) {
  const db = await createTestDatabase();
  await db.insertRows('quizAttempts', attempts.map(buildAttemptRow));
  // Without the badge, a perfect attempt would open its celebration over Home.
  await db.insertRows('earnedBadges', [
    { badgeId: 'perfect-daily-quiz', earnedAt: TEST_NOW.toISOString() },
  ]);
  await renderQuizHub({ db });
  await pressAndWait(/^இன்றைய சவால், இன்று/);
  return db;
}

test('the result shows the score, the time and the best score of its own mode', async () => {
  await renderResult(
    { score: 3, durationSec: 96 },
    { score: 4, date: '2027-07-14' },
    { score: 7, mode: 'timed' },
  );

  expect(screen.getByLabelText('மதிப்பெண் 5க்கு 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('நேரம் 1:36')).toBeOnTheScreen();
  expect(screen.getByLabelText('சிறந்தது 4')).toBeOnTheScreen();
});

test('a missed question opens its paragraph', async () => {
  const question = QUESTIONS.find(({ paragraphIndex }) => paragraphIndex === 3);
  await renderResult({ questionIds: [question.id], answers: [(question.correctIndex + 1) % 4] });

  await press(question.promptTa);
  await layOutArticle();

  expect(screen.getByLabelText(findArticle(question.articleId).bodyTa[3])).toBeOnTheScreen();
  expect(getRequestedScrollOffset()).toBe(HEADER_HEIGHT + 3 * PARAGRAPH_HEIGHT);
});

test('one tap turns only the missed questions into study cards', async () => {
  const db = await renderResult({ score: 3 });

  await press('தவறியவற்றை அட்டையாக்கு');

  expect(await db.selectRows('studyCards')).toMatchObject([
    { front: QUESTIONS[3].promptTa },
    { front: QUESTIONS[4].promptTa },
  ]);
});

test('a perfect score offers no study cards', async () => {
  await renderResult({ score: 5 });

  expect(screen.getByText('எல்லா விடைகளும் சரி')).toBeOnTheScreen();
  expect(screen.queryByText('தவறியவற்றை அட்டையாக்கு')).toBeNull();
});

test('an attempt whose questions were removed keeps its stored score', async () => {
  await renderResult({ score: 3, questionIds: ['removed'], answers: [0] });

  expect(screen.getByLabelText('மதிப்பெண் 5க்கு 3')).toBeOnTheScreen();
});

test('the hub lists the 10 latest attempts, latest first', async () => {
  const db = await createTestDatabase();
  const dates = Array.from({ length: 12 }, (_, index) => `2027-06-${10 + index}`);
  await db.insertRows(
    'quizAttempts',
    dates.map((date) => buildAttemptRow({ date })),
  );

  await renderQuizHub({ db });

  const rows = screen.getAllByRole('button', { name: /^அன்றைய சவால்/ });
  expect(rows).toHaveLength(10);
  expect(rows[0]).toHaveAccessibleName(/ஜூன் 21, 2027/);
});
