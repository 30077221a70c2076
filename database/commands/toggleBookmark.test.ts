import { toggleBookmark } from '@/database/commands/toggleBookmark';
import { createAnnotatedDatabase } from '@/test/annotations';
import { buildBookmark } from '@/test/factories/annotations';

const PARAGRAPH = { articleId: 'midday-meals', paragraph: 3 };

test('a new bookmark stores the first eight words of its paragraph', async () => {
  const db = await createAnnotatedDatabase({});

  expect(await db.runCommand(toggleBookmark, PARAGRAPH)).toEqual({ isBookmarked: true });
  expect(await db.selectRows('bookmarks')).toMatchObject([
    { excerpt: 'பள்ளியில் உணவு வழங்கும் வழக்கம் அவருடைய ஆட்சிக்கு முன்பே சில' },
  ]);
});

test('toggling a bookmarked paragraph removes its bookmark', async () => {
  const db = await createAnnotatedDatabase({ bookmarks: [buildBookmark()] });

  expect(await db.runCommand(toggleBookmark, PARAGRAPH)).toEqual({ isBookmarked: false });
  expect(await db.selectRows('bookmarks')).toEqual([]);
});

test('an unanchored bookmark does not occupy its former paragraph', async () => {
  const db = await createAnnotatedDatabase({
    bookmarks: [buildBookmark({ excerpt: 'பழைய பத்தி' })],
  });

  await db.runCommand(toggleBookmark, PARAGRAPH);

  expect(await db.selectRows('bookmarks')).toHaveLength(2);
});
