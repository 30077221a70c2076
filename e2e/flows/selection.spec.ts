import article from '@/content/articles/midday-meals.json';
import { expect, test } from '@/e2e/fixtures';
import { openArticle } from '@/e2e/library';
import { dragByTouch, getWord, longPressAndDrag } from '@/e2e/touch';

const PARAGRAPH = 2;
const WORDS = article.bodyTa[PARAGRAPH].split(' ');

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ app, page }) => {
  await app.open({ data: 'empty' });
  await openArticle(app, article.titleTa);
  await page.getByTestId('article-footer').waitFor();
  await getWord(page, PARAGRAPH, 0).evaluate((word) => word.parentElement.scrollIntoView());
});

async function copySelection(app) {
  await app.press('நகலெடு');
  await expect(app.page.getByText('நகலெடுக்கப்பட்டது')).toBeVisible();
  return app.page.evaluate(() => navigator.clipboard.readText());
}

test('a long press selects one word', async ({ app, page }) => {
  await longPressAndDrag(getWord(page, PARAGRAPH, 4));

  expect(await copySelection(app)).toBe(WORDS[4]);
});

test('dragging after a long press selects across lines', async ({ app, page }) => {
  await longPressAndDrag(getWord(page, PARAGRAPH, 1), getWord(page, PARAGRAPH, 14));

  expect(await copySelection(app)).toBe(WORDS.slice(1, 15).join(' '));
});

test('each handle moves its own end of the selection', async ({ app, page }) => {
  await longPressAndDrag(getWord(page, PARAGRAPH, 8));

  await dragByTouch(page.getByTestId('selection-end-handle'), getWord(page, PARAGRAPH, 15));
  await dragByTouch(page.getByTestId('selection-start-handle'), getWord(page, PARAGRAPH, 3));

  expect(await copySelection(app)).toBe(WORDS.slice(3, 16).join(' '));
});

test('tapping another word extends the selection', async ({ app, page }) => {
  await longPressAndDrag(getWord(page, PARAGRAPH, 1));

  await getWord(page, PARAGRAPH, 12).tap();

  expect(await copySelection(app)).toBe(WORDS.slice(1, 13).join(' '));
});

test('an upward swipe scrolls and selects nothing', async ({ page }) => {
  await dragByTouch(getWord(page, PARAGRAPH + 1, 0), getWord(page, PARAGRAPH, 0));

  await expect(getWord(page, PARAGRAPH, 0)).not.toBeInViewport();
  await expect(page.getByTestId('selection-panel')).toBeHidden();
});

test('the panel does not cover a selection at the bottom of the screen', async ({ page }) => {
  const word = getWord(page, PARAGRAPH, 4);
  await word.evaluate((element) => element.scrollIntoView({ block: 'end' }));

  await longPressAndDrag(word);

  await expect(page.getByTestId('selection-panel')).toBeVisible();
  await expect(word).toBeInViewport({ ratio: 1 });
});
