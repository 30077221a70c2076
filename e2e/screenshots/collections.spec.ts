import { type AppDriver, expect, test } from '@/e2e/fixtures';
import { openArticle } from '@/e2e/library';

async function openPicker(app: AppDriver) {
  await openArticle(app, 'மதிய உணவுத் திட்டம்');
  await app.press('மேலும்');
  await app.press('கட்டுரையைத் தொகுப்பில் சேர்');
  await expect(app.page.getByText('புதிய தொகுப்பு')).toBeVisible();
}

test('collections: empty', async ({ app }) => {
  await app.open({ data: 'empty' });
  await app.openMenuEntry('தொகுப்புகள்');
  await app.capture('collections-empty');
});

test('collections: list and editor', async ({ app, page }) => {
  await app.open();
  await app.openMenuEntry('தொகுப்புகள்');
  await app.capture('collections');

  await app.press('புதிய தொகுப்பு');
  await app.capture('collection-editor');
  await page.getByLabel('தொகுப்பின் பெயர்').fill('தேர்வுக்கு');
  await app.press('சேமி');
  await app.capture('collection-editor-duplicate');
});

test('collections: detail', async ({ app }) => {
  await app.open();
  await app.openMenuEntry('தொகுப்புகள்');
  await app.press(/^ஜூலை 15 பேச்சு/);
  await app.capture('collection-detail');

  await app.press('தொகுப்பை நீக்கு');
  await app.capture('collection-delete');
});

test('collections: adding articles', async ({ app, page }) => {
  await app.open();
  await app.openMenuEntry('தொகுப்புகள்');
  await app.press(/^தேர்வுக்கு/);
  await app.capture('collection-detail-empty');

  await app.press('கட்டுரைகளைச் சேர்');
  const checkbox = page.getByRole('checkbox').first();
  await expect(checkbox).toBeInViewport({ ratio: 1 });
  await checkbox.tap();
  await app.capture('collection-add-articles');
});

test('collections: picker', async ({ app }) => {
  await app.open();
  await openPicker(app);
  await app.capture('collection-picker');

  await app.open({ data: 'empty' });
  await openPicker(app);
  await app.capture('collection-picker-empty');
});
