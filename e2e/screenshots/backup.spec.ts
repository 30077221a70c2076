import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { type AppDriver, expect, test } from '@/e2e/fixtures';
import { BACKUP_MAX_BYTES } from '@/types/backup';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-schema-1.json', 'utf8');

async function openSettingsRow(app: AppDriver, name: string) {
  await app.openMenuEntry('அமைப்புகள்');
  await app.press(name);
}

async function pickFile(app: AppDriver, file: string | Buffer) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.press(/கோப்பைத் தேர்ந்தெடு$/);
  const chooser = await chooserPromise;
  await chooser.setFiles(
    typeof file === 'string' ? file : { name: 'backup.json', mimeType: 'text/plain', buffer: file },
  );
}

async function openSummary(app: AppDriver) {
  await openSettingsRow(app, 'மீட்டெடு');
  await pickFile(app, Buffer.from(BACKUP_TEXT));
  await expect(app.page.getByText('ஒப்பீடு')).toBeVisible();
}

test('backup contents and a completed save', async ({ app, page }) => {
  await app.open();
  await openSettingsRow(app, 'காப்புப் பிரதி எடு');
  await app.capture('backup');

  await page.getByText(/இதில் அடங்கும்/).scrollIntoViewIfNeeded();
  await app.press('சேமி');
  await expect(page.getByText('கோப்பு சேமிக்கப்பட்டது')).toBeVisible();
  await app.capture('backup-saved');
});

test('backup of a fresh install', async ({ app }) => {
  await app.open({ data: 'empty' });
  await openSettingsRow(app, 'காப்புப் பிரதி எடு');
  await app.capture('backup-empty');
});

for (const [name, files] of [
  ['backup-saving', 'block'],
  ['backup-failed', 'fail'],
]) {
  test(name, async ({ app }) => {
    await app.open({ files });
    await openSettingsRow(app, 'காப்புப் பிரதி எடு');
    await app.press('சேமி');
    await app.capture(name);
  });
}

for (const [name, files] of [
  ['restore-reading', 'block'],
  ['restore-read-failed', 'fail'],
]) {
  test(name, async ({ app }) => {
    await app.open({ files });
    await openSettingsRow(app, 'மீட்டெடு');
    await app.press('கோப்பைத் தேர்ந்தெடு');
    await app.capture(name);
  });
}

test('restore prompt and each rejected file', async ({ app, page }, testInfo) => {
  await app.open();
  await openSettingsRow(app, 'மீட்டெடு');
  await app.capture('restore');

  for (const [name, text] of [
    ['invalid-json', 'வணக்கம்'],
    ['wrong-format', '{}'],
    ['newer-schema', BACKUP_TEXT.replace('"schema": 1', '"schema": 2')],
    ['invalid-data', BACKUP_TEXT.replace('"yellow"', '"red"')],
  ]) {
    await pickFile(app, Buffer.from(text));
    await app.capture(`restore-${name}`);
  }

  // Playwright accepts a file of this size only by path.
  const largeFilePath = testInfo.outputPath('large.json');
  writeFileSync(largeFilePath, Buffer.alloc(BACKUP_MAX_BYTES + 1));
  await pickFile(app, largeFilePath);
  await expect(page.getByText('கோப்பு மிகப் பெரியது')).toBeVisible();
  await app.capture('restore-too-large');
  rmSync(largeFilePath);
});

test('restore summary and result', async ({ app, page }) => {
  await app.open();
  await openSummary(app);
  await app.capture('restore-summary');

  await page.getByText('இப்போது உள்ளதைவிடக் குறைவு').scrollIntoViewIfNeeded();
  await app.capture('restore-summary-end');

  await app.press('மீட்டெடு');
  await expect(page.getByText('உங்கள் தரவு மீட்டெடுக்கப்பட்டது')).toBeVisible();
  await app.capture('restore-done');
});

test('both confirmation buttons fit a 320 dp screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await openSummary(app);

  for (const name of ['வேண்டாம்', 'மீட்டெடு']) {
    await expect(page.getByRole('button', { name, exact: true }).last()).toBeInViewport({
      ratio: 1,
    });
  }
  await app.capture('restore-summary-narrow');
});

for (const [name, scenario] of [
  ['restore-progress', { blockSql: 'INSERT INTO studyCards' }],
  ['restore-failed', { failSql: 'INSERT INTO studyCards' }],
] as const) {
  test(name, async ({ app }) => {
    await app.open(scenario);
    await openSummary(app);
    await app.press('மீட்டெடு');
    await app.capture(name);
  });
}
