import { expect, test } from '@/e2e/fixtures';

const SCENARIOS = {
  'error-open-failed': { failSql: 'PRAGMA' },
  'error-newer-database': { data: 'newer' },
  'error-render-failed': { failSql: 'ORDER BY updatedAt' },
} as const;

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(name, async ({ app, page }) => {
    await app.open(scenario);
    await expect(page.getByRole('button', { name: 'மீண்டும் முயல்க' })).toBeVisible();
    await app.capture(name);
  });
}

test('a pushed screen whose read fails', async ({ app, page }) => {
  await app.open({ failSql: 'FROM collections' });
  await app.openMenuEntry('தொகுப்புகள்');
  await expect(page.getByRole('button', { name: 'மீண்டும் முயல்க' })).toBeVisible();
  await app.capture('error-read-failed');
});

test('a pushed screen whose read is slow', async ({ app, page }) => {
  await app.open({ blockSql: 'FROM collections' });
  await app.openMenuEntry('தொகுப்புகள்');
  await expect(page.getByLabel('ஏற்றுகிறது')).toBeVisible();
  await app.capture('loading');
});
