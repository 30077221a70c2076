import { screen } from '@testing-library/react-native';

import { openArticle, selectWords } from '@/test/reader';
import { press, renderApp } from '@/test/renderApp';

const ARTICLE_ID = 'birth-in-virudhupatti';
const ADD_QUESTIONS = 'பயிற்சி அட்டைகளாகச் சேர்';

test('a selected word becomes a fill-in-the-blank card with its source article', async () => {
  const { db } = await renderApp();
  await openArticle(ARTICLE_ID);
  await selectWords(0, 1, 1);

  await press('பயிற்சி அட்டை');
  await press('சேமி');

  expect(await db.selectRows('studyCards')).toMatchObject([
    {
      front: 'தமிழ்நாட்டுப் _____ ஜூலை 15 ஒரு சிறப்பான நாள்.',
      back: 'பள்ளிகளுக்கு',
      articleId: ARTICLE_ID,
    },
  ]);
});

test("adding an article's questions reports the number of new cards", async () => {
  await renderApp();
  await openArticle(ARTICLE_ID);

  await press(ADD_QUESTIONS);

  expect(screen.getByText('10 பயிற்சி அட்டைகள் சேர்க்கப்பட்டன')).toBeOnTheScreen();
});

test("adding an article's questions again stores no duplicate", async () => {
  const { db } = await renderApp();
  await openArticle(ARTICLE_ID);
  await press(ADD_QUESTIONS);

  await press(ADD_QUESTIONS);

  expect(screen.getByText(/^ஏற்கெனவே பயிற்சி/)).toBeOnTheScreen();
  expect(await db.selectRows('studyCards')).toHaveLength(10);
});
