import { screen } from '@testing-library/react-native';

import { ARTICLES } from '@/content/articles';
import { openMenuEntry, press, renderApp } from '@/test/renderApp';

test('the Library opens with only its first categories mounted', async () => {
  await renderApp();

  await press('நூலகம்', 'tab');

  expect(screen.getByText(ARTICLES[0].titleTa)).toBeOnTheScreen();
  expect(screen.queryByText(ARTICLES.at(-1).titleTa)).toBeNull();
});

test('the article picker opens with only its first rows mounted', async () => {
  await renderApp();
  await openMenuEntry('பயிற்சி அட்டை');
  await press('புதிய அட்டை');

  await press(/^தொடர்புடைய கட்டுரை/);

  expect(screen.getByRole('radio', { name: ARTICLES[0].titleTa })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: ARTICLES.at(-1).titleTa })).toBeNull();
});
