import { expect, test } from '@/e2e/fixtures';

const PROGRESS_SAVE_INTERVAL_MS = 2000;

test('first launch', async ({ app, page }) => {
  await app.open({ data: 'empty', ad: 'none' });
  await expect(page.getByText('முதல் கட்டுரையில் தொடங்குங்கள்')).toBeVisible();
  await app.capture('home-first-launch');
});

test('returning reader', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('தொடர்ந்து படிக்க')).toBeVisible();
  await app.capture('home');
  await page.getByRole('link', { name: 'விளம்பரம்' }).evaluate((link) => link.scrollIntoView());
  await app.capture('home-end');
});

test('completed article', async ({ app, page }) => {
  await app.open({ ad: 'none' });
  await app.press('நூலகம்', 'tab');
  await app.press(/படித்து முடித்தது$/);
  await expect(page.getByTestId('article-paragraph').first()).toBeVisible();
  await page.waitForTimeout(PROGRESS_SAVE_INTERVAL_MS);
  await app.press('பின் செல்');
  await app.press('முகப்பு', 'tab');
  await expect(page.getByRole('button', { name: /^அடுத்துப் படிக்க/ })).toBeVisible();
  await app.capture('home-next-article');
});

test('centre sheet', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('தொடர்ந்து படிக்க')).toBeVisible();
  await app.press('எல்லாப் பகுதிகளும்');
  await app.capture('home-menu');
});
