import { fireEvent, screen } from '@testing-library/react-native';

import { THEMES } from '@/constants/themes';
import { ARTICLES, findArticle } from '@/content/articles';
import { createFakeAdSlot } from '@/dev/fakeAdSlot';
import { advanceTime } from '@/test/clock';
import { setAppState } from '@/test/device';
import {
  getRequestedScrollOffset,
  HEADER_HEIGHT,
  layOutArticle,
  listMarkedWordIndexes,
  openArticle,
  PARAGRAPH_HEIGHT,
  scrollToParagraph,
} from '@/test/reader';
import { closeApp, press, renderApp, typeText } from '@/test/renderApp';

const ARTICLE = findArticle('midday-meals');
const LAST_PARAGRAPH = ARTICLE.bodyTa.length - 1;

async function selectProgress(db) {
  const [progress] = await db.selectRows('readingProgress');
  return progress;
}

async function setFontScale(fontScale) {
  await press('எழுத்தின் அளவு');
  const slider = screen.getByTestId('font-size-slider', { includeHiddenElements: true });
  fireEvent(slider, 'slidingComplete', fontScale);
  await advanceTime(0);
}

test('acceptance 1: a fresh install offers the first article', async () => {
  await renderApp();

  await press('முதல் கட்டுரையில் தொடங்குங்கள்');

  expect(screen.getByLabelText(ARTICLES[0].bodyTa[0])).toBeOnTheScreen();
});

test('acceptance 2: an article read to its end offline is completed, with no ad', async () => {
  await renderApp({ services: { adSlot: createFakeAdSlot(false) } });
  await openArticle(ARTICLE.id);

  await scrollToParagraph(LAST_PARAGRAPH);
  expect(screen.getByLabelText(ARTICLE.bodyTa[LAST_PARAGRAPH])).toBeOnTheScreen();
  await press('பின் செல்');

  expect(screen.getByRole('button', { name: /100%, படித்து முடித்தது$/ })).toBeOnTheScreen();
  await press('முகப்பு', 'tab');
  expect(screen.queryByText('விளம்பரம்')).toBeNull();
});

describe('position', () => {
  test('is saved every 2 s', async () => {
    const { db } = await renderApp();
    await openArticle(ARTICLE.id);

    await scrollToParagraph(4);
    await advanceTime(2000);

    expect(await selectProgress(db)).toMatchObject({ lastParagraph: 4 });
  });

  test('is saved on backgrounding', async () => {
    const { db } = await renderApp();
    await openArticle(ARTICLE.id);

    await scrollToParagraph(4);
    await setAppState('background');

    expect(await selectProgress(db)).toMatchObject({ lastParagraph: 4 });
  });

  test('is restored after a restart', async () => {
    const { db } = await renderApp();
    await openArticle(ARTICLE.id);
    await scrollToParagraph(6);
    await closeApp();

    await renderApp({ db });
    await press(/தொடர்ந்து படிக்க/);
    await layOutArticle();

    expect(getRequestedScrollOffset()).toBe(HEADER_HEIGHT + 6 * PARAGRAPH_HEIGHT);
  });

  test('is not overwritten by a visit that ends before layout', async () => {
    const { db } = await renderApp();
    await openArticle(ARTICLE.id);
    await scrollToParagraph(10);
    await advanceTime(500);
    await press('பின் செல்');
    await press('முகப்பு', 'tab');

    await press(/தொடர்ந்து படிக்க/);
    await press('பின் செல்');

    expect(await selectProgress(db)).toMatchObject({ lastParagraph: 10 });
  });

  test('stays at the top paragraph through a font change and high contrast', async () => {
    const { db } = await renderApp();
    await openArticle(ARTICLE.id);
    await scrollToParagraph(8);

    await setFontScale(200);
    await layOutArticle({ paragraphHeight: 1000 });
    await press('அதிக நிற வேறுபாடு', 'switch');
    await advanceTime(2000);

    expect(getRequestedScrollOffset()).toBe(HEADER_HEIGHT + 8 * 1000);
    expect(await selectProgress(db)).toMatchObject({ lastParagraph: 8 });
  });

  test('ignores the scroll that a font change causes before layout', async () => {
    const { db } = await renderApp();
    await openArticle(ARTICLE.id);
    await scrollToParagraph(3);

    await setFontScale(150);
    await scrollToParagraph(LAST_PARAGRAPH);
    await advanceTime(2000);

    expect(await selectProgress(db)).toMatchObject({ lastParagraph: 3, completedAt: null });
  });
});

describe('completion', () => {
  test('needs no scroll event when the article fits the viewport', async () => {
    const { db } = await renderApp();
    await openArticle(ARTICLE.id, { viewportHeight: 10_000 });

    await advanceTime(10_000);
    await press('பின் செல்');

    expect(await selectProgress(db)).toMatchObject({
      percent: 100,
      completedAt: expect.any(String),
    });
    expect(await db.selectRows('earnedBadges')).toMatchObject([{ badgeId: 'first-article' }]);
  });

  test('is kept after scrolling back', async () => {
    const { db } = await renderApp();
    await openArticle(ARTICLE.id);

    await scrollToParagraph(LAST_PARAGRAPH);
    await scrollToParagraph(1);
    await advanceTime(2000);

    expect(await selectProgress(db)).toMatchObject({ percent: 100, lastParagraph: 1 });
  });
});

test('a search result opens with only the matched word marked', async () => {
  const { bodyTa } = findArticle('dams-and-irrigation');
  const paragraphIndex = bodyTa.findIndex((text) => text.includes('பரம்பிக்குளம்'));
  const words = bodyTa[paragraphIndex].split(' ');
  await renderApp();
  await press('நூலகம்', 'tab');
  await typeText('கட்டுரைகளில் தேடுக', 'பரம்பிக்குளம்');

  await press(/^அணைகளும் பாசனமும்,/);

  const markedIndexes = listMarkedWordIndexes(paragraphIndex, THEMES.light.colors.accent);
  expect(markedIndexes.map((index) => words[index])).toEqual(['பரம்பிக்குளம்,']);
});

test('two Readers of one article on the stack count reading time once', async () => {
  const { db } = await renderApp();
  await openArticle(ARTICLE.id);
  await press('அடையாளம்', 'switch');
  await press('மேலும்');
  await press('இந்தக் கட்டுரையின் குறிப்புகள்');
  await press(/^அடையாளம், /);

  await advanceTime(60_000);

  expect(await selectProgress(db)).toMatchObject({ minutesRead: 1 });
});

test('background time adds no reading minutes', async () => {
  const { db } = await renderApp();
  await openArticle(ARTICLE.id);

  await advanceTime(30_000);
  await setAppState('background');
  await advanceTime(600_000);
  await setAppState('active');
  await advanceTime(30_000);
  await press('பின் செல்');

  expect(await selectProgress(db)).toMatchObject({ minutesRead: 1 });
});

test('the end of an article leads to the next one', async () => {
  await renderApp();
  await openArticle(ARTICLES[0].id);

  await press(/அடுத்த கட்டுரை/);

  expect(screen.getByRole('heading', { name: ARTICLES[1].titleTa })).toBeOnTheScreen();
});
