import { expect, test } from '@/e2e/fixtures';

const SEARCH_STATES = [
  { name: 'latin', query: 'unavu', expectedText: 'கட்டுரைகளில் உள்ளது' },
  { name: 'tamil', query: 'காமராஜர் பள்ளிகள்', expectedText: 'கட்டுரைகளில் உள்ளது' },
  { name: 'approximate', query: 'கள்வி', expectedText: 'சரியான பொருத்தம் கிடைக்கவில்லை' },
  { name: 'no-results', query: 'computer', expectedText: 'எதுவும் கிடைக்கவில்லை' },
];

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.press('நூலகம்', 'tab');
});

test('library', async ({ app }) => {
  await app.capture('library');
});

for (const { name, query, expectedText } of SEARCH_STATES) {
  test(`library search: ${name}`, async ({ app, page }) => {
    await page.getByRole('searchbox').fill(query);

    await expect(page.getByText(expectedText)).toBeVisible();
    await app.capture(`library-search-${name}`);
  });
}
