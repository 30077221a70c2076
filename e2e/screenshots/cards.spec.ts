import { type AppDriver, expect, test } from '@/e2e/fixtures';

const DOUBLE_TAP_WAIT_MS = 600;

async function openCards(app: AppDriver, scenario?: Parameters<AppDriver['open']>[0]) {
  await app.open(scenario);
  await app.openMenuEntry('பயிற்சி அட்டை');
}

async function pressAndWait(app: AppDriver, name: string | RegExp) {
  await app.press(name);
  await app.page.waitForTimeout(DOUBLE_TAP_WAIT_MS);
}

async function gradeNextCard(app: AppDriver, gradeName: RegExp) {
  await expect(app.page.getByRole('button', { name: 'விடையைக் காட்டு' })).toBeVisible();
  await app.page.waitForTimeout(DOUBLE_TAP_WAIT_MS);
  await pressAndWait(app, 'விடையைக் காட்டு');
  await app.press(gradeName);
}

test('empty list and editor', async ({ app, page }) => {
  await openCards(app, { data: 'empty' });
  await app.capture('cards-empty');
  await app.press('புதிய அட்டை');
  await app.capture('card-editor-blank');
  await page.getByLabel('கேள்வி', { exact: true }).fill('கல்விச் சீர்திருத்தங்கள் '.repeat(24));
  await app.press('சேமி');
  await app.capture('card-editor-invalid');
  await app.press(/^தொடர்புடைய கட்டுரை/);
  await app.capture('card-editor-articles');
});

test('list', async ({ app, page }) => {
  await openCards(app);
  await app.capture('cards-due');
  await page
    .getByRole('button', { name: /^நீக்கு:/ })
    .first()
    .tap();
  await app.capture('cards-deleted');
  await page.getByRole('searchbox').fill('இல்லாத சொல்');
  await app.capture('cards-no-results');
  await app.press('தேடலை அழி');
  await expect(page.getByText('அட்டை நீக்கப்பட்டது', { exact: true })).toBeHidden();
  await app.press(/^திருத்து:/);
  await app.capture('card-editor-filled');
});

test('review', async ({ app }) => {
  await openCards(app);
  await app.press('பயிற்சியைத் தொடங்கு');
  await app.capture('card-review-front');
  await gradeNextCard(app, /^தெரியும்/);
  await gradeNextCard(app, /^மீண்டும்/);
  await gradeNextCard(app, /^கடினம்/);
  await gradeNextCard(app, /^தெரியும்/);
  await expect(app.page.getByRole('heading', { name: 'பயிற்சி முடிந்தது!' })).toBeVisible();
  await app.capture('card-review-summary');
  await app.press('முந்தைய மதிப்பீட்டைத் திரும்பப் பெறு');
  await app.capture('card-review-back');
  await pressAndWait(app, /^தெரியும்/);
  await app.press('மூடு');
  await app.capture('cards-none-due');
});

for (const [state, fault] of [
  ['saving', 'blockSql'],
  ['failed', 'failSql'],
] as const) {
  test(`grade ${state}`, async ({ app }) => {
    await openCards(app, { [fault]: 'UPDATE studyCards' });
    await app.press('பயிற்சியைத் தொடங்கு');
    await gradeNextCard(app, /^தெரியும்/);
    await app.capture(`card-review-${state}`);
  });
}
