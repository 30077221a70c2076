import { test } from '../fixtures';
import { getWord, longPressAndDrag } from '../touch';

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
  await app.open({ failSql: 'INTO settings' });
  await app.press(/தொடர்ந்து படிக்க/);
  await app.capture('reader-resumed');
  await app.press('எழுத்தின் அளவு');
  await app.capture('reader-appearance');
  await app.press('அதிக நிற வேறுபாடு', 'switch');
  await app.capture('error-write-failed');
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
});
