import { fireEvent, screen } from '@testing-library/react-native';

import { updateSettings } from '@/database/commands/updateSettings';
import { toggleBookmark } from '@/database/commands/toggleBookmark';
import { advanceTime, flushUpdates } from '@/test/clock';
import { createTestDatabase } from '@/test/database';
import {
  getRequestedScrollOffset,
  HEADER_HEIGHT,
  layOutArticle,
  openArticle,
  scrollToParagraph,
} from '@/test/reader';
import { closeApp, openMenuEntry, press, renderApp } from '@/test/renderApp';

async function jumpToBookmark(db, layout) {
  const [bookmark] = await db.selectRows('bookmarks');
  await renderApp({ db });
  await openMenuEntry('குறிப்புகள்');
  fireEvent.press(screen.getByText(bookmark.excerpt, { exact: false }));
  await flushUpdates();
  await layOutArticle(layout);
}

test('the toggle follows the top paragraph', async () => {
  await renderApp();
  await openArticle('midday-meals');
  await scrollToParagraph(4);
  await press('அடையாளம்', 'switch');

  await scrollToParagraph(5);

  expect(screen.getByRole('switch', { name: 'அடையாளம்' })).not.toBeChecked();
});

test('a bookmark made at 100 % opens at its paragraph at 200 %, with the toggle on', async () => {
  const { db } = await renderApp();
  await openArticle('midday-meals');
  await scrollToParagraph(7);
  await press('அடையாளம்', 'switch');
  await closeApp();
  await db.runCommand(updateSettings, { fontScale: 200 });

  await jumpToBookmark(db, { paragraphHeight: 1000 });

  expect(getRequestedScrollOffset()).toBe(HEADER_HEIGHT + 7 * 1000);
  expect(screen.getByRole('switch', { name: 'அடையாளம்' })).toBeChecked();
});

describe('a jump to the last paragraph of an unread article', () => {
  let db;

  beforeEach(async () => {
    db = await createTestDatabase();
    await db.runCommand(toggleBookmark, { articleId: 'midday-meals', paragraph: 10 });
    await jumpToBookmark(db, { viewportHeight: 1200 });
  });

  test('keeps the toggle on the target, though it cannot reach the top', () => {
    expect(screen.getByRole('switch', { name: 'அடையாளம்' })).toBeChecked();
  });

  test('counts reading time but completes nothing', async () => {
    await scrollToParagraph(8);
    await advanceTime(60_000);

    expect(await db.selectRows('readingProgress')).toMatchObject([
      { percent: 0, completedAt: null, minutesRead: 1 },
    ]);
  });

  test('lets percent rise once the furthest point has been on screen', async () => {
    await scrollToParagraph(0);
    await scrollToParagraph(8);
    await advanceTime(2000);

    expect(await db.selectRows('readingProgress')).toMatchObject([{ percent: 100 }]);
  });
});
