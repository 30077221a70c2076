import { readFileSync } from 'node:fs';

import { type AppDriver, expect } from '@/e2e/fixtures';
import { scrollUntilMounted } from '@/e2e/lists';
import { buildSavedQuote } from '@/test/factories/quotes';
import { DEFAULT_SETTINGS } from '@/types/settings';

/** Opens the studio for the listed quote whose text is `textTa`. */
export async function openStudio({ page }: AppDriver, textTa: string) {
  const listItems = page.getByRole('article');
  const listItem = listItems.filter({ hasText: textTa });
  await scrollUntilMounted(listItems, listItem);
  await listItem.getByLabel('பட அட்டை செய்').dispatchEvent('click');
}

export async function setFontSize({ page }: AppDriver, size: 'smallest' | 'largest') {
  const name = size === 'smallest' ? 'எழுத்தைச் சிறிதாக்கு' : 'எழுத்தைப் பெரிதாக்கு';
  const stepButton = page.getByRole('button', { name });
  await expect(page.getByTestId('card-quote')).toBeVisible();
  // A quote that fits only at the smallest size has no size control.
  if (await stepButton.isHidden()) return;
  while (await stepButton.isEnabled()) await stepButton.dispatchEvent('click');
}

/** Restores a backup whose only saved quote has the fields of `quote`, and opens Quotes. */
export async function restoreSavedQuote(app: AppDriver, quote: object, settings = {}) {
  const backup = JSON.parse(readFileSync('test/fixtures/backup-schema-1.json', 'utf8'));
  backup.tables.quotes = [{ ...buildSavedQuote(quote), isUser: true }];
  backup.tables.settings = [{ ...backup.tables.settings[0], ...DEFAULT_SETTINGS, ...settings }];

  await app.open();
  await app.openMenuEntry('அமைப்புகள்');
  await app.press('மீட்டெடு');
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.press('கோப்பைத் தேர்ந்தெடு');
  const buffer = Buffer.from(JSON.stringify(backup));
  await (
    await chooserPromise
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await expect(app.page.getByText('ஒப்பீடு')).toBeVisible();
  await app.press('மீட்டெடு');
  await app.openMenuEntry('பொன்மொழி');
}
