import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';
import { openArticle, selectWords } from '@/test/reader';
import { press, renderApp } from '@/test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: async () => true }));

function queryUndoButton() {
  return screen.queryByText('திரும்பப் பெறு');
}

describe("a removed highlight's undo offer", () => {
  beforeEach(async () => {
    await renderApp();
    await openArticle('midday-meals');
    await selectWords(0, 0, 1);
    await press('மஞ்சள்', 'radio');
    await press('வண்ணத்தை நீக்கு');
  });

  test('is not replaced by a bookmark', async () => {
    await press('அடையாளம்', 'switch');

    expect(queryUndoButton()).toBeOnTheScreen();
  });

  test('does not cover the panel of the next selection', async () => {
    await selectWords(0, 2, 3);

    expect(queryUndoButton()).toBeNull();
  });

  test.each(['மூடு', 'நகலெடு'])('returns when %s closes that panel', async (label) => {
    await selectWords(0, 2, 3);

    await press(label);

    expect(queryUndoButton()).toBeOnTheScreen();
  });

  test('expires while that panel stays open', async () => {
    await selectWords(0, 2, 3);
    await advanceTime(5000);

    await press('மூடு');

    expect(queryUndoButton()).toBeNull();
  });
});
