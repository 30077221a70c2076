import { expect, test } from '@/e2e/fixtures';
import { dragByTouch } from '@/e2e/touch';

const LINKED_NOTE = 'பேச்சுப் போட்டியை இதில் தொடங்கலாம்';

/** Drags the first card from its delete button leftwards to its title. */
async function swipeFirstCard(app) {
  await app.openMenuEntry('குறிப்புகள்');
  const deleteButton = app.page.getByRole('button', { name: 'வண்ணத்தை நீக்கு' }).first();
  const card = app.page.getByRole('button', { name: /^வண்ணம், / }).first();
  await dragByTouch(deleteButton, card.getByText('மதிய உணவுத் திட்டம்'));
}

test('a swipe deletes a highlight with its note, and undo restores them', async ({ app, page }) => {
  await app.open();

  await swipeFirstCard(app);
  await expect(page.getByText(LINKED_NOTE)).toHaveCount(0);
  await app.press('திரும்பப் பெறு');

  await expect(page.getByText(LINKED_NOTE)).toBeInViewport({ ratio: 1 });
});

test('a swiped card slides back when its deletion fails', async ({ app, page }) => {
  await app.open({ failSql: 'DELETE FROM highlights' });

  await swipeFirstCard(app);

  await expect(page.getByText(/^சேமிக்க முடியவில்லை/)).toBeVisible();
  await expect(page.getByText(LINKED_NOTE)).toBeInViewport({ ratio: 1 });
});
