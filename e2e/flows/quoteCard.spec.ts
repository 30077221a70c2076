import { readFileSync } from 'node:fs';

import { CARD_BACKGROUNDS } from '@/app/quotes/backgrounds/cardBackgrounds';
import { CARD_STUDIO_STRINGS } from '@/constants/strings/quotes';
import { FONT_FAMILIES } from '@/constants/typography';
import { ARTICLES } from '@/content/articles';
import { BUNDLED_QUOTES } from '@/content/quotes';
import { layOutCardText } from '@/domain/quoteCardLayout';
import { type AppDriver, expect, test } from '@/e2e/fixtures';
import { openLibraryAt } from '@/e2e/library';
import {
  findBrokenWords,
  listPngColors,
  measureGlyphs,
  measureWhitePixels,
} from '@/e2e/measurements';
import { openStudio, restoreSavedQuote, setFontSize } from '@/e2e/quotes';
import { getContrastRatio } from '@/test/contrast';
import { MAX_PASSAGE_LETTERS } from '@/types/quotes';
import { countLetters } from '@/utils/text';

const INDIC_SAMPLE = 'கல்விச் சீர்திருத்தங்கள்';
/** The part of a PNG with the kolam background in which only the quote is white. */
const QUOTE_REGION = { left: 84, top: 230, right: 996, bottom: 890 };
const ANTIALIASING_TOLERANCE_PX = 4;
const HIDE_CARD_TEXT_CSS =
  '[data-testid=card-text-area], [data-testid=card-app-name] { opacity: 0 }';

test.use({ viewport: { width: 320, height: 640 }, deviceScaleFactor: 3 });

/** Returns, for each word of the library, the longest allowed passage that starts with it. */
function listLongestPassages() {
  return ARTICLES.flatMap(({ bodyTa }) => bodyTa).flatMap((paragraph) => {
    const words = paragraph.split(' ');
    return words.map((_, startIndex) => {
      const passage = words.slice(startIndex);
      while (countLetters(passage.join(' ')) > MAX_PASSAGE_LETTERS) passage.pop();
      return passage.join(' ');
    });
  });
}

async function expectCardTextToFit({ page }: AppDriver) {
  const textArea = page.getByTestId('card-text-area');
  expect(await findBrokenWords(page.getByTestId('card-quote'), textArea)).toEqual([]);
  expect(await findBrokenWords(page.getByTestId('card-credit'), textArea)).toEqual([]);
}

async function exportPng(app: AppDriver) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.press('பகிர்');
  return readFileSync(await (await downloadPromise).path());
}

test.describe('Indic rendering at 320 dp', () => {
  for (const fontScale of [100, 200]) {
    test(`keeps a heading whole at ${fontScale} %`, async ({ app, page }) => {
      await app.open({ settings: JSON.stringify({ fontScale }) });
      const heading = page.getByRole('heading', { name: INDIC_SAMPLE });

      await openLibraryAt(app, heading);
      await heading.scrollIntoViewIfNeeded();

      await expect(heading).toBeInViewport({ ratio: 1 });
      expect(await findBrokenWords(heading, heading)).toEqual([]);
    });

    test(`keeps a list title whole at ${fontScale} %`, async ({ app, page }) => {
      await restoreSavedQuote(app, { textTa: INDIC_SAMPLE }, { fontScale });

      const title = page.getByRole('article').getByText(INDIC_SAMPLE);
      await title.scrollIntoViewIfNeeded();

      await expect(title).toBeInViewport({ ratio: 1 });
      expect(await findBrokenWords(title, title)).toEqual([]);
    });
  }

  for (const size of ['smallest', 'largest'] as const) {
    test(`exports every glyph unclipped at the ${size} size`, async ({ app, page }) => {
      await restoreSavedQuote(app, { textTa: INDIC_SAMPLE });
      await openStudio(app, INDIC_SAMPLE);
      await app.press('கோலம்', 'radio');
      await app.press('இடது', 'radio');
      await setFontSize(app, size);
      await expectCardTextToFit(app);
      const expectedSize = await measureGlyphs(page.getByTestId('card-quote'));

      const { width, height } = await measureWhitePixels(page, await exportPng(app), QUOTE_REGION);

      expect(Math.abs(width - expectedSize.width)).toBeLessThanOrEqual(ANTIALIASING_TOLERANCE_PX);
      expect(Math.abs(height - expectedSize.height)).toBeLessThanOrEqual(ANTIALIASING_TOLERANCE_PX);
    });
  }
});

test('the PNG is 1080 px square at 200 % text in high contrast', async ({ app }) => {
  await app.open({ settings: JSON.stringify({ fontScale: 200, highContrast: true }) });
  await app.openMenuEntry('பொன்மொழி');
  await openStudio(app, BUNDLED_QUOTES[0].textTa);

  const png = await exportPng(app);

  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({
    width: 1080,
    height: 1080,
  });
});

test('every bundled quote fits at the largest size', async ({ app }) => {
  test.slow();
  await app.open({ data: 'empty' });
  await app.openMenuEntry('பொன்மொழி');

  for (const { textTa } of BUNDLED_QUOTES) {
    await openStudio(app, textTa);
    await setFontSize(app, 'largest');
    await expectCardTextToFit(app);
    await app.press('பின் செல்');
  }
});

test('the longest passage fits at the largest size, with the longest credit', async ({ app }) => {
  const [textTa] = listLongestPassages().sort((first, second) => second.length - first.length);
  const [article] = ARTICLES.toSorted(
    (first, second) => second.titleTa.length - first.titleTa.length,
  );
  await restoreSavedQuote(app, { textTa, articleId: article.id });
  await openStudio(app, textTa);

  await setFontSize(app, 'largest');

  await expectCardTextToFit(app);
});

test('every passage of the library that is within the limit has a layout', async ({
  app,
  page,
}) => {
  const passages = listLongestPassages().map((passage) => passage.split(' '));
  await app.open();
  await app.openMenuEntry('பொன்மொழி');
  const widthsByWord = await page.evaluate(
    ({ words, fontFamily }) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.font = `100px ${fontFamily}`;
      return Object.fromEntries(
        words.map((word) => [word, context.measureText(`${word} `).width / 100]),
      );
    },
    { words: [...new Set(passages.flat())], fontFamily: FONT_FAMILIES.bold },
  );

  const refusedPassages = passages.filter((passage) => {
    const words = passage.map((text) => ({ text, widthEm: widthsByWord[text] }));
    return layOutCardText({ words, creditWidthEm: 10 }) === null;
  });

  expect(refusedPassages.map((passage) => passage.join(' '))).toEqual([]);
});

test.describe('every pixel of the artwork behind text gives 4.5:1', () => {
  async function getLowestContrast({ page }: AppDriver, testId: string, textColors: string[]) {
    const png = await page.getByTestId(testId).screenshot({ style: HIDE_CARD_TEXT_CSS });
    const backgroundColors = await listPngColors(page, png);
    return Math.min(
      ...backgroundColors.flatMap((color) =>
        textColors.map((textColor) => getContrastRatio(textColor, color)),
      ),
    );
  }

  for (const { name, textColor, creditColor, appName } of CARD_BACKGROUNDS) {
    test(`on ${name}`, async ({ app }) => {
      await app.open();
      await app.openMenuEntry('பொன்மொழி');
      await openStudio(app, BUNDLED_QUOTES[0].textTa);

      await app.press(CARD_STUDIO_STRINGS.backgroundNames[name], 'radio');

      expect(
        await getLowestContrast(app, 'card-text-area', [textColor, creditColor]),
      ).toBeGreaterThanOrEqual(4.5);
      expect(await getLowestContrast(app, 'card-app-name', [appName.color])).toBeGreaterThanOrEqual(
        4.5,
      );
    });
  }
});
