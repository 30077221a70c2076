import { SelectableText } from '@/app/reader/selection/SelectableText';
import { advanceTime } from '@/test/clock';
import { openArticle, scrollToParagraph, selectWords } from '@/test/reader';
import { press, renderApp } from '@/test/renderApp';

// Each render of a paragraph renders its SelectableText, so a spy on it records them.
jest.mock('@/app/reader/selection/SelectableText', () => {
  const actual = jest.requireActual('@/app/reader/selection/SelectableText');
  return { SelectableText: jest.fn(actual.SelectableText) };
});

async function listRenderedParagraphs(action) {
  SelectableText.mockClear();
  await action();
  return [...new Set(SelectableText.mock.calls.map(([props]) => props.paragraphIndex))];
}

beforeEach(async () => {
  await renderApp();
  await openArticle('midday-meals');
});

test('scrolling renders no paragraph', async () => {
  expect(await listRenderedParagraphs(() => scrollToParagraph(5))).toEqual([]);
});

test('the 2 s save renders no paragraph', async () => {
  await scrollToParagraph(10);

  expect(await listRenderedParagraphs(() => advanceTime(4000))).toEqual([]);
});

test('moving the selection renders only the paragraphs that it leaves and enters', async () => {
  await selectWords(2, 0, 1);

  expect(await listRenderedParagraphs(() => selectWords(4, 0, 3))).toEqual([2, 4]);
});

test('a new highlight renders only its paragraph', async () => {
  await selectWords(2, 0, 1);
  await press('மஞ்சள்', 'radio');
  await selectWords(4, 0, 3);

  expect(await listRenderedParagraphs(() => press('நீலம்', 'radio'))).toEqual([4]);
});

test('the spoken sentence renders only its paragraph', async () => {
  await scrollToParagraph(3);

  expect(await listRenderedParagraphs(() => press('கேள்'))).toEqual([3]);
});
