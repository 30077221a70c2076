import { ARTICLES } from '@/content/articles';
import { expect, test } from '@/e2e/fixtures';
import { openArticle } from '@/e2e/library';
import { dragByTouch } from '@/e2e/touch';

const LAST_ARTICLE = ARTICLES.at(-1);

test('the Library opens its last article', async ({ app, page }) => {
  await app.open({ data: 'empty' });

  await openArticle(app, LAST_ARTICLE.titleTa);

  await expect(page.getByLabel(LAST_ARTICLE.bodyTa[0])).toBeVisible();
});

test.describe('the article picker', () => {
  // A sheet that opens without animation is at its final position for the swipe.
  test.use({ settings: { reducedMotion: true } });

  test.beforeEach(async ({ app }) => {
    await app.open({ data: 'empty' });
    await app.openMenuEntry('பயிற்சி அட்டை');
    await app.press('புதிய அட்டை');
    await app.press(/^தொடர்புடைய கட்டுரை/);
  });

  test('scrolls on an upward swipe', async ({ page }) => {
    const options = page.getByRole('radio');
    await expect(options.nth(8)).toBeInViewport({ ratio: 1 });

    await dragByTouch(options.nth(8), options.first());

    await expect(options.first()).not.toBeInViewport();
    await expect(options.nth(8)).toBeInViewport();
  });

  test('selects the last article', async ({ app, page }) => {
    await app.press(LAST_ARTICLE.titleTa, 'radio');

    const name = `தொடர்புடைய கட்டுரை, ${LAST_ARTICLE.titleTa}`;
    await expect(page.getByRole('button', { name })).toBeVisible();
  });
});
