import { listArticleQuestions, QUESTIONS } from '@/content/questions';
import { type AppDriver, expect, test } from '@/e2e/fixtures';

const OPTION_NAME = /^[அஆஇஈ], /;

async function openHub(app: AppDriver, scenario = {}) {
  await app.open(scenario);
  await app.openMenuEntry('வினாடி வினா');
}

/** Taps the option that is `offset` positions after the correct one. */
async function answerQuestion({ page }: AppDriver, offset: number) {
  const options = page.getByRole('button', { name: OPTION_NAME, disabled: false });
  await expect(options).toHaveCount(4);
  const prompt = await page.getByRole('heading').last().textContent();
  const { correctIndex } = QUESTIONS.find(({ promptTa }) => promptTa === prompt);
  await options.nth((correctIndex + offset) % 4).tap();
  await expect(options).toHaveCount(0);
}

async function answerQuestions(app: AppDriver, offsets: number[]) {
  for (const offset of offsets) {
    await answerQuestion(app, offset);
    await app.press(/^(அடுத்த கேள்வி|முடிவைப் பார்)$/);
  }
}

async function captureResult(app: AppDriver, name: string) {
  const ring = app.page
    .getByRole('img', { name: /^மதிப்பெண்/ })
    .locator('div')
    .first();
  await expect(ring).toHaveCSS('opacity', '1');
  await app.capture(name);
}

test('daily quiz', async ({ app }) => {
  await openHub(app);
  await app.capture('quiz-hub');
  await app.press('விடையளிக்கத் தொடங்கு');
  await expect(app.page.getByRole('button', { name: OPTION_NAME })).toHaveCount(4);
  await app.capture('quiz-question');
  await answerQuestion(app, 0);
  await app.capture('quiz-answer-correct');
  await app.press('அடுத்த கேள்வி');
  await answerQuestions(app, [0, 1, 0, 1]);
  await captureResult(app, 'quiz-result');
  await app.press('தவறியவற்றை அட்டையாக்கு');
  await app.page
    .getByText(/^உங்கள் விடை/)
    .last()
    .scrollIntoViewIfNeeded();
  await app.capture('quiz-result-cards-added');
  await app.press('முடிந்தது');
  await app.capture('quiz-hub-completed');
  await app.page.getByText('அன்றைய சவால்').last().scrollIntoViewIfNeeded();
  await app.capture('quiz-hub-attempts');
});

test('timed quiz', async ({ app, page }) => {
  await openHub(app);
  const startedAt = Date.now();
  await page.clock.setFixedTime(startedAt);
  await app.press('விடையளிக்கத் தொடங்கு');
  await answerQuestions(app, [0, 0]);
  await app.press('மூடு');
  await app.press('நேரச் சவாலைத் தொடங்கு');
  await answerQuestions(app, [0, 0]);
  await answerQuestion(app, 1);
  await page.clock.setFixedTime(startedAt + 36_000);
  await app.capture('quiz-answer-incorrect');
  await app.press('மூடு');
  await app.capture('quiz-hub-in-progress');
  await page.clock.setFixedTime(startedAt + 111_000);
  await app.press('நேரச் சவாலைத் தொடர்');
  await expect(page.getByRole('timer')).toBeVisible();
  await app.capture('quiz-time-warning');
  await page.clock.setFixedTime(startedAt + 120_000);
  await captureResult(app, 'quiz-result-timed-out');
});

test('perfect score and its badge', async ({ app }) => {
  await openHub(app, { data: 'empty' });
  await app.capture('quiz-hub-empty');
  await app.press('விடையளிக்கத் தொடங்கு');
  await answerQuestions(app, [0, 0, 0, 0, 0]);
  await captureResult(app, 'quiz-result-perfect');
  await app.press('முடிந்தது');
  await app.capture('achievements-celebration');
});

test('practice round', async ({ app }) => {
  await app.open();
  await app.press(/தொடர்ந்து படிக்க/);
  await app.press('விடையளித்துப் பார்');
  await answerQuestions(
    app,
    listArticleQuestions('midday-meals').map((_, index) => index % 2),
  );
  await captureResult(app, 'quiz-result-practice');
});

test('failed start', async ({ app }) => {
  await openHub(app, { failSql: 'INSERT INTO activeQuizzes' });
  await app.press('விடையளிக்கத் தொடங்கு');
  await expect(app.page.getByText('சவாலைத் தொடங்க முடியவில்லை')).toBeVisible();
  await app.capture('quiz-start-failed');
});

test('failed write at the deadline', async ({ app, page }) => {
  await openHub(app, { failSql: 'DELETE FROM activeQuizzes' });
  await app.press('நேரச் சவாலைத் தொடங்கு');
  await answerQuestions(app, [0]);
  await page.clock.setFixedTime(Date.now() + 120_000);
  await expect(page.getByText('நேரம் முடிந்தது')).toBeVisible();
  await app.capture('quiz-finish-failed');
});

test('achievements', async ({ app }) => {
  await app.open();
  await app.openMenuEntry('பதக்கங்கள்');
  await expect(app.page.getByText('0/1', { exact: true })).toBeVisible();
  await app.capture('achievements');
  await app.page.getByText('0/1', { exact: true }).scrollIntoViewIfNeeded();
  await app.capture('achievements-locked');
});
