import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/database/commands/updateSettings';
import { advanceTime } from '@/test/clock';
import { createTestDatabase } from '@/test/database';
import { setAppState } from '@/test/device';
import { openArticle, scrollToParagraph } from '@/test/reader';
import { press, renderApp } from '@/test/renderApp';

async function completeArticle() {
  await openArticle('midday-meals');
  await scrollToParagraph(10);
  await advanceTime(4000);
}

describe('the ad slot', () => {
  test('shows a labelled banner on Home', async () => {
    await renderApp();

    expect(screen.getByRole('link', { name: 'விளம்பரம்: மாதிரி விளம்பரம்' })).toBeOnTheScreen();
  });

  test('collapses when Home regains focus offline', async () => {
    const { services } = await renderApp();
    await press('நூலகம்', 'tab');

    services.adSlot.isAvailable = false;
    await press('முகப்பு', 'tab');

    expect(screen.queryByText('விளம்பரம்')).toBeNull();
  });

  test('collapses when the app returns to the foreground offline', async () => {
    const { services } = await renderApp();
    await setAppState('background');

    services.adSlot.isAvailable = false;
    await setAppState('active');

    expect(screen.queryByText('விளம்பரம்')).toBeNull();
  });
});

describe('usage statistics', () => {
  test('are off by default', async () => {
    const { services } = await renderApp();

    await completeArticle();

    expect(services.analytics.events).toEqual([]);
  });

  test('report a completed article once after the opt-in', async () => {
    const db = await createTestDatabase();
    await db.runCommand(updateSettings, { analyticsOptIn: true });
    const { services } = await renderApp({ db });

    await completeArticle();

    expect(services.analytics.events).toEqual([
      { event: 'article_completed', props: { categoryId: 'education-reforms' } },
    ]);
  });
});
