import { expect, test } from '@/e2e/fixtures';

/** Returns the distance in px from the top of the Reader's scroll view to the paragraph. */
async function getParagraphOffset(page, paragraphIndex) {
  const paragraph = await page.getByTestId('article-paragraph').nth(paragraphIndex).boundingBox();
  const scrollView = await page.getByTestId('article-scroll-view').boundingBox();
  return Math.abs(paragraph?.y - scrollView.y);
}

async function readFirstArticleTo(app, paragraphIndex) {
  await app.press('முதல் கட்டுரையில் தொடங்குங்கள்');
  await app.page.getByTestId('article-footer').waitFor();
  const paragraph = app.page.getByTestId('article-paragraph').nth(paragraphIndex);
  await paragraph.evaluate(async (element) => {
    element.scrollIntoView();
    await new Promise(requestAnimationFrame);
  });
}

test('an article read offline resumes at the same paragraph after a restart', async ({
  app,
  page,
  context,
}) => {
  await page.goto('/');
  await expect(page.getByText('முதல் கட்டுரையில் தொடங்குங்கள்')).toBeVisible();
  await context.setOffline(true);
  await readFirstArticleTo(app, 4);
  await app.press('பின் செல்');
  await expect(page.getByText('தொடர்ந்து படிக்க')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await app.press(/தொடர்ந்து படிக்க/);

  await expect.poll(() => getParagraphOffset(page, 4)).toBeLessThan(5);
});

test('the top paragraph stays in place when the font grows', async ({ app, page }) => {
  await app.open({ data: 'empty' });
  await readFirstArticleTo(app, 5);

  await app.press('எழுத்தின் அளவு');
  await app.press('எழுத்தைப் பெரிதாக்கு');
  await app.press('எழுத்தைப் பெரிதாக்கு');

  await expect(page.getByText('120%')).toBeVisible();
  await expect.poll(() => getParagraphOffset(page, 5)).toBeLessThan(5);
});
