import { expect, test } from '@/e2e/fixtures';
import backup from '@/test/fixtures/backup-schema-1.json';

test('annotations: empty', async ({ app }) => {
  await app.open({ data: 'empty' });
  await app.openMenuEntry('குறிப்புகள்');
  await app.capture('annotations-empty');
});

test('annotations: list and filters', async ({ app, page }) => {
  await app.open();
  await app.openMenuEntry('குறிப்புகள்');
  await app.capture('annotations');

  await app.press('கட்டுரை வாரியாகப் பார்');
  await app.capture('annotations-article-sheet');
  await app.press(/^மதிய உணவுத் திட்டம்/, 'radio');
  await app.press('குறிப்பு', 'radio');
  await app.capture('annotations-filtered');

  await page.getByRole('searchbox', { name: 'குறிப்புகளில் தேடுக' }).fill('கப்பல்');
  await app.capture('annotations-no-results');
});

test('annotations: undo offered', async ({ app, page }) => {
  await app.open();
  await app.openMenuEntry('குறிப்புகள்');
  await page.getByRole('button', { name: 'வண்ணத்தை நீக்கு' }).first().tap();
  await app.capture('annotations-undo');
});

test('annotations: text removed from the article', async ({ app, page, settings }) => {
  const [highlight] = backup.tables.highlights;
  const excerpt = 'பசியோடு இருக்கும் குழந்தையால் பாடத்தில் கவனம் செலுத்த முடியாது.';
  const tables = {
    ...backup.tables,
    highlights: [{ ...highlight, excerpt, end: excerpt.length }],
    settings: [{ ...backup.tables.settings[0], ...settings }],
  };
  const buffer = Buffer.from(JSON.stringify({ ...backup, tables }));

  await app.open({ data: 'empty' });
  await app.openMenuEntry('அமைப்புகள்');
  await app.press('மீட்டெடு');
  const chooserPromise = page.waitForEvent('filechooser');
  await app.press('கோப்பைத் தேர்ந்தெடு');
  await (await chooserPromise).setFiles({ name: 'backup.json', mimeType: 'text/plain', buffer });
  await expect(page.getByText('ஒப்பீடு')).toBeVisible();
  await app.press('மீட்டெடு');
  await app.openMenuEntry('குறிப்புகள்');
  await expect(page.getByText('உங்கள் தரவு மீட்டெடுக்கப்பட்டது')).toBeHidden();
  await page.getByText('இந்த வரிகள் இப்போது கட்டுரையில் இல்லை.').scrollIntoViewIfNeeded();
  await app.capture('annotations-text-removed');
});

test('annotations: note editor', async ({ app, page }) => {
  await app.open({ failSql: 'INSERT INTO notes' });
  await app.openMenuEntry('குறிப்புகள்');
  await page.getByRole('button', { name: 'குறிப்பைத் திருத்து' }).first().tap();
  await app.capture('note-editor');

  await page.getByLabel('உங்கள் குறிப்பு').fill('');
  await app.press('சேமி');
  await app.capture('note-editor-invalid');

  await page.getByLabel('உங்கள் குறிப்பு').fill('முடிவுரையில் இதைச் சொல்ல வேண்டும்');
  await app.press('மூடு');
  await app.capture('note-editor-discard');

  await app.press('தொடர்ந்து எழுது');
  await app.press('சேமி');
  await app.capture('note-editor-failed');
});
