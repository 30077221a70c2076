import { expect, test } from '@/e2e/fixtures';
import { getWord, longPressAndDrag } from '@/e2e/touch';

test('article', async ({ app, page }) => {
  await app.open({ data: 'empty' });
  await app.press('முதல் கட்டுரையில் தொடங்குங்கள்');
  await app.capture('reader');
  await page.getByText('நினைவில் கொள்க').evaluate((heading) => heading.scrollIntoView());
  await app.capture('reader-end');
  await app.press(/^ஆதாரங்கள்/);
  await page.getByText(/^ஆதாரங்கள்/).evaluate((row) => row.scrollIntoView());
  await app.capture('reader-sources');
});

test('appearance sheet', async ({ app }) => {
  await app.open();
  await app.press(/தொடர்ந்து படிக்க/);
  await app.press('எழுத்தின் அளவு');
  await app.capture('reader-appearance');
});

test('failed appearance change', async ({ app, page }) => {
  await app.open({ failSql: 'INTO settings' });
  await app.press(/தொடர்ந்து படிக்க/);
  await app.press('எழுத்தின் அளவு');
  const contrastSwitch = page.getByRole('switch', { name: 'அதிக நிற வேறுபாடு' });
  const wasChecked = await contrastSwitch.isChecked();
  await app.press('அதிக நிற வேறுபாடு', 'switch');
  await expect(page.getByRole('dialog').getByText(/^சேமிக்க முடியவில்லை/)).toBeVisible();
  await expect(contrastSwitch).toBeChecked({ checked: wasChecked });
  await app.capture('error-write-failed');
});

test('search match', async ({ app, page }) => {
  await app.open();
  await app.press('நூலகம்', 'tab');
  await page.getByRole('searchbox').fill('பரம்பிக்குளம்');
  await app.press(/^அணைகளும் பாசனமும், .*பரம்பிக்குளம்/);
  const match = page.getByTestId('article-paragraph').getByText('பரம்பிக்குளம்').first();
  await expect(match).toBeInViewport();
  await app.capture('reader-search-match');
});

test('selection', async ({ app, page }) => {
  await app.open();
  await app.press(/தொடர்ந்து படிக்க/);
  await app.press('மேலும்');
  await app.capture('reader-menu');
  await app.press('மூடு');
  await getWord(page, 5, 1).tap();
  await app.capture('reader-highlight-selected');
  await app.press('மூடு');
  await getWord(page, 6, 0).evaluate((word) => word.scrollIntoView({ block: 'center' }));
  await longPressAndDrag(getWord(page, 6, 2), getWord(page, 6, 6));
  await app.capture('reader-selection');
  await app.press('குறிப்பு');
  await app.capture('note-editor-new');
});

test('removed highlight', async ({ app, page }) => {
  await app.open();
  await app.press(/தொடர்ந்து படிக்க/);
  await page.getByTestId('article-footer').waitFor();
  await getWord(page, 5, 1).tap();
  await app.press('வண்ணத்தை நீக்கு');
  await app.capture('reader-undo');
});

test('note', async ({ app, page }) => {
  await app.open();
  await app.press(/தொடர்ந்து படிக்க/);
  await app.capture('reader-resumed');
  const note = page.getByRole('button', { name: /^குறிப்பு: / }).first();
  await note.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.capture('reader-note');
});
