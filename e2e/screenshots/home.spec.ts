import { expect, test } from '../fixtures';

test('first launch', async ({ app, page }) => {
  await app.open({ data: 'empty', ad: 'none' });
  await expect(page.getByText('முதல் கட்டுரையில் தொடங்குங்கள்')).toBeVisible();
  await app.capture('home-first-launch');
});

test('returning reader', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('தொடர்ந்து படிக்க')).toBeVisible();
  await app.capture('home');
  await page.getByRole('link', { name: 'விளம்பரம்' }).scrollIntoViewIfNeeded();
  await app.capture('home-end');
});

test('centre sheet', async ({ app }) => {
  await app.open();
  await app.press('எல்லாப் பகுதிகளும்');
  await app.capture('home-menu');
});
