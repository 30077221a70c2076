import { act, screen } from '@testing-library/react-native';

import { useMakeQuoteCard } from '@/hooks/useMakeQuoteCard';
import { flushUpdates } from '@/test/clock';
import { renderApp } from '@/test/renderApp';

const mockUseMakeQuoteCard = jest.fn(useMakeQuoteCard);

// Runs the hook in place of Home, inside the app's real providers and navigator.
jest.mock('@/app/home/HomeScreen', () => ({
  HomeScreen() {
    mockUseMakeQuoteCard();
    return null;
  },
}));

async function makeQuoteCard(textTa: string) {
  await renderApp();
  const hookResult = mockUseMakeQuoteCard.mock.results.at(-1);
  await act(async () => hookResult.value({ articleId: 'midday-meals', textTa }));
  await flushUpdates();
}

test('opens the passage in the studio', async () => {
  await makeQuoteCard('மதிய உணவு');

  expect(screen.getByRole('img', { name: /முன்னோட்டம்: மதிய உணவு / })).toBeOnTheScreen();
});

test('states the limit for a passage that is too long, and opens nothing', async () => {
  await makeQuoteCard('அ'.repeat(201));

  expect(screen.getByText(/200 எழுத்துகள்/)).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'பட அட்டை' })).toBeNull();
});
