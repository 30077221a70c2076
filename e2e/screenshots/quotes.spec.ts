import { CARD_STUDIO_STRINGS } from '@/constants/strings/quotes';
import { BUNDLED_QUOTES } from '@/content/quotes';
import { expect, test } from '@/e2e/fixtures';
import { openStudio, restoreSavedQuote, setFontSize } from '@/e2e/quotes';

const QUOTE_TEXT = BUNDLED_QUOTES[2].textTa;

test('the list, its filters and a deletion', async ({ app }) => {
  await app.open();
  await app.openMenuEntry('பொன்மொழி');
  await expect(app.page.getByRole('article').first()).toBeVisible();
  await app.capture('quotes');

  await app.press('மற்றவர்கள்', 'radio');
  await app.capture('quotes-others');

  await app.press('சேமித்தவை', 'radio');
  await app.page.getByRole('button', { name: 'கட்டுரை', exact: true }).scrollIntoViewIfNeeded();
  await app.capture('quotes-saved');

  await app.press('சேமித்த வரிகளை நீக்கு');
  await app.capture('quotes-delete');

  await app.press('நீக்கு');
  await app.capture('quotes-saved-empty');
});

test('the studio on each background', async ({ app }) => {
  await app.open();
  await app.openMenuEntry('பொன்மொழி');
  await openStudio(app, QUOTE_TEXT);

  for (const [name, label] of Object.entries(CARD_STUDIO_STRINGS.backgroundNames)) {
    await app.press(label, 'radio');
    await app.capture(`card-studio-${name}`);
  }

  await app.press('இடது', 'radio');
  await app.press('சேமி');
  await expect(app.page.getByText('கோப்பு சேமிக்கப்பட்டது')).toBeVisible();
  await app.capture('card-studio-saved');
});

test('the studio at the largest size that fits', async ({ app, page }) => {
  await app.open();
  await app.openMenuEntry('பொன்மொழி');
  await openStudio(app, QUOTE_TEXT);
  await setFontSize(app, 'largest');
  await page.getByText(CARD_STUDIO_STRINGS.largestFit).scrollIntoViewIfNeeded();
  await app.capture('card-studio-largest');
});

test('the studio while saving', async ({ app }) => {
  await app.open({ files: 'block' });
  await app.openMenuEntry('பொன்மொழி');
  await openStudio(app, QUOTE_TEXT);
  await app.press('சேமி');
  await app.capture('card-studio-saving');
});

test('the studio after a failed share', async ({ app, page }) => {
  await app.open({ files: 'fail' });
  await app.openMenuEntry('பொன்மொழி');
  await openStudio(app, QUOTE_TEXT);
  await app.press('பகிர்');
  await expect(page.getByText(/பகிர முடியவில்லை/)).toBeVisible();
  await app.capture('card-studio-failed');
});

test('a restored passage that is too long', async ({ app, settings }) => {
  const textTa = Array(40).fill('கல்வி வளர்ச்சி').join(' ');
  await restoreSavedQuote(app, { textTa }, settings);
  await openStudio(app, textTa);
  await app.capture('card-studio-too-long');
});
