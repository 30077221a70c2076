import { expect, test } from '@/e2e/fixtures';

test('timeline', async ({ app, page }) => {
  await app.open();
  await app.openMenuEntry('காலக்கோடு');
  await app.capture('timeline');

  await app.press(/^1909,/);
  await app.capture('timeline-year-only');

  await app.press('1950', 'radio');
  await expect(page.getByRole('button', { name: /^1952,/ })).toBeInViewport({ ratio: 1 });
  await app.capture('timeline-decade');
  await app.press(/^1954, முதலமைச்சராக/);
  await app.capture('timeline-expanded');

  await app.press('2010', 'radio');
  await expect(page.getByRole('button', { name: /^2014,/ })).toBeInViewport({ ratio: 1 });
  await app.capture('timeline-end');
});
