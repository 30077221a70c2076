import { screen } from '@testing-library/react-native';

import { findArticle } from '@/content/articles';
import { getWords, openArticle, selectWords } from '@/test/reader';
import { press, renderApp } from '@/test/renderApp';
import { countLetters } from '@/utils/text';

const ARTICLE = findArticle('midday-meals');

beforeEach(async () => {
  await renderApp();
  await openArticle(ARTICLE.id);
});

test('a selection opens in the studio, credited to its article', async () => {
  const passage = ARTICLE.bodyTa[0].split(' ').slice(0, 3).join(' ');
  await selectWords(0, 0, 2);

  await press('பட அட்டை');

  const name = `பட அட்டையின் முன்னோட்டம்: ${passage} கட்டுரை: மதிய உணவுத் திட்டம்`;
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('a selection of more than 200 letters is refused with the limit', async () => {
  const paragraphIndex = ARTICLE.bodyTa.findIndex((paragraph) => countLetters(paragraph) > 200);
  await selectWords(paragraphIndex, 0, getWords(paragraphIndex).length - 1);

  await press('பட அட்டை');

  expect(screen.getByText(/200 எழுத்துகள்/)).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'பட அட்டை' })).toBeNull();
});
