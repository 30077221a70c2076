import { test } from '../fixtures';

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
