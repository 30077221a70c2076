import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '@/test/clock';
import { silenceErrorLog } from '@/test/console';
import { setWindow } from '@/test/device';
import { buildSavedQuote, buildShareCard } from '@/test/factories/quotes';
import { openQuotes } from '@/test/quotes';
import { press } from '@/test/renderApp';

const QUOTE = buildSavedQuote({ id: 'meals', textTa: 'மதிய உணவு' });
const HIDDEN = { includeHiddenElements: true };

async function openFirstQuote() {
  fireEvent.press(screen.getAllByRole('button', { name: 'பட அட்டை செய்' })[0]);
  await flushUpdates();
}

/** Jest has no layout engine, so this reports `width` for each word. 250 dp is 5 em. */
async function measureWords(width = 250) {
  for (const sample of screen.getAllByTestId('card-text-sample', HIDDEN)) {
    fireEvent(sample, 'layout', { nativeEvent: { layout: { width } } });
  }
  await flushUpdates();
}

async function openStudio(options = {}) {
  const app = await openQuotes({ quotes: [QUOTE], ...options });
  await openFirstQuote();
  await measureWords();
  return app;
}

function dragFontSize(fontSize: number) {
  fireEvent(screen.getByTestId('font-size-slider', HIDDEN), 'valueChange', fontSize);
}

test('acceptance 9: sharing a card opens the share sheet with a PNG and earns the badge', async () => {
  const { db, services } = await openStudio({ quotes: [] });

  await press('பகிர்');

  expect(services.files.sharedFiles).toMatchObject([
    { kind: 'png', name: 'kalvikkan-card-2027-07-15-100000.png' },
  ]);
  expect(await db.selectRows('earnedBadges')).toMatchObject([{ badgeId: 'first-share-card' }]);
});

describe('export', () => {
  test('by Save stores the card with the chosen style', async () => {
    const { db } = await openStudio();

    await press('பனை', 'radio');
    await press('வலது', 'radio');
    dragFontSize(18);
    await press('சேமி');

    expect(await db.selectRows('shareCards')).toMatchObject([
      { quoteId: 'meals', background: 2, align: 'right', fontSize: 18 },
    ]);
  });

  test('by a cancelled Save records and earns nothing', async () => {
    const { db, services } = await openStudio({ settings: { analyticsOptIn: true } });
    services.files.saveResult = 'cancelled';

    await press('சேமி');

    expect(services.captureImage).toHaveBeenCalledTimes(1);
    expect(await db.selectRows('shareCards')).toEqual([]);
    expect(await db.selectRows('earnedBadges')).toEqual([]);
    expect(services.analytics.events).toEqual([]);
  });

  test('that fails shows an error and earns nothing', async () => {
    silenceErrorLog();
    const { db, services } = await openStudio();
    services.captureImage.mockRejectedValue(new Error('Out of memory'));

    await press('பகிர்');

    expect(screen.getByText(/பகிர முடியவில்லை/)).toBeOnTheScreen();
    expect(await db.selectRows('earnedBadges')).toEqual([]);
  });

  test('is disabled until the text is measured', async () => {
    await openQuotes();

    await openFirstQuote();

    expect(screen.getByRole('button', { name: 'சேமி' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'பகிர்' })).toBeDisabled();
  });

  test('captures 1080 × 1080 pixels', async () => {
    const { services } = await openStudio();

    await press('பகிர்');

    expect(services.captureImage).toHaveBeenCalledWith(expect.anything(), {
      width: 1080,
      height: 1080,
    });
  });

  test('sends only the background to usage statistics', async () => {
    const { services } = await openStudio({ settings: { analyticsOptIn: true } });

    await press('பட்டு', 'radio');
    await press('பகிர்');

    expect(services.analytics.events).toEqual([
      { event: 'share_card_created', props: { background: 5 } },
    ]);
  });
});

describe('the card', () => {
  test('is laid out at 1080 physical pixels on a low-density screen', async () => {
    setWindow({ width: 320, scale: 1.5 });

    await openStudio();

    expect(screen.getByTestId('quote-card')).toHaveStyle({ width: 720, height: 720 });
  });

  test('ignores the theme and both font scales', async () => {
    setWindow({ fontScale: 2 });
    await openStudio({ settings: { fontScale: 200, highContrast: true } });

    await press('கதர்', 'radio');
    dragFontSize(20);

    expect(screen.getByTestId('card-quote')).toHaveStyle({ fontSize: 20, color: '#3b1d0c' });
    expect(screen.getByTestId('card-quote')).toHaveProp('allowFontScaling', false);
  });

  test('credits a saved passage to its article', async () => {
    await openStudio();

    expect(screen.getByTestId('card-credit')).toHaveTextContent('கட்டுரை: மதிய உணவுத் திட்டம்');
  });

  test('starts from the style of the latest card of its quote', async () => {
    await openStudio({
      shareCards: [
        buildShareCard({
          id: 'latest',
          quoteId: 'meals',
          background: 4,
          fontSize: 17,
          align: 'left',
          createdAt: '2027-07-12T00:00:00.000Z',
        }),
        buildShareCard({ id: 'older', quoteId: 'meals', createdAt: '2027-07-11T00:00:00.000Z' }),
        buildShareCard({ id: 'other', quoteId: 'other', createdAt: '2027-07-13T00:00:00.000Z' }),
      ],
    });

    expect(screen.getByRole('radio', { name: 'எழுதுபலகை' })).toBeChecked();
    expect(screen.getByTestId('card-quote')).toHaveStyle({ fontSize: 17, textAlign: 'left' });
  });

  test('stops growing at the largest size that fits, and says so', async () => {
    await openQuotes({ quotes: [QUOTE] });
    await openFirstQuote();
    await measureWords(700);

    dragFontSize(40);

    expect(screen.getByTestId('card-quote')).toHaveStyle({ fontSize: 20 });
    expect(screen.getByText(/மிகப் பெரிய அளவு/)).toBeOnTheScreen();
  });
});

describe('a restored passage is refused with the limit', () => {
  test('when it has more than 200 letters', async () => {
    await openQuotes({ quotes: [buildSavedQuote({ textTa: 'அ'.repeat(201) })] });

    await openFirstQuote();

    expect(screen.getByText(/200 எழுத்துகள்/)).toBeOnTheScreen();
  });

  test('when it does not fit at the smallest size', async () => {
    await openQuotes({ quotes: [QUOTE] });
    await openFirstQuote();

    await measureWords(3000);

    expect(screen.getByText(/200 எழுத்துகள்/)).toBeOnTheScreen();
  });
});
