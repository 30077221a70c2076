import { ArticleViewport } from '@/app/reader/ArticleViewport';

const WORD_COUNTS = Array(10).fill(20);

function createViewport(options) {
  const viewport = new ArticleViewport({ wordCounts: WORD_COUNTS, storedPercent: 0, ...options });
  const scrollTo = jest.fn();
  viewport.attachScrollView(scrollTo);
  return { viewport, scrollTo };
}

function reportLayout(viewport, paragraphHeight = 300) {
  viewport.setHeight('viewportHeight', 700);
  viewport.setHeight('headerHeight', 400);
  WORD_COUNTS.forEach((_, index) => viewport.setParagraphHeight(index, paragraphHeight));
}

beforeEach(() => jest.useFakeTimers());

test('the start paragraph is reached when the parents report their layout last', () => {
  const { viewport, scrollTo } = createViewport({ startParagraph: 2 });

  [4, 3, 2, 1, 0].forEach((index) => viewport.setParagraphHeight(index, 300));
  viewport.setHeight('headerHeight', 400);
  viewport.setHeight('viewportHeight', 700);

  expect(scrollTo).toHaveBeenLastCalledWith(1000, false);
});

test('a drag before layout does not discard the start paragraph', () => {
  const { viewport, scrollTo } = createViewport({ startParagraph: 5 });

  viewport.startDrag();
  viewport.setScrollOffset(40);
  reportLayout(viewport);

  expect(scrollTo).toHaveBeenLastCalledWith(1900, false);
});

test('a drag during the settle timer moves the position', () => {
  const { viewport } = createViewport({ startParagraph: 5 });
  reportLayout(viewport);

  viewport.startDrag();
  viewport.setScrollOffset(2200);
  jest.runAllTimers();

  expect(viewport.getPosition().lastParagraph).toBe(6);
});

test('a font change during the settle timer scrolls only to the new offset', () => {
  const { viewport, scrollTo } = createViewport({ startParagraph: 5 });
  reportLayout(viewport);
  scrollTo.mockClear();

  viewport.resetLayout();
  jest.runAllTimers();
  reportLayout(viewport, 1000);

  expect(scrollTo.mock.calls).toEqual([[5400, false]]);
});

test('startRange is centred when it is below the first screen of its paragraph', () => {
  const word = { start: 200, end: 210 };
  const { viewport, scrollTo } = createViewport({ startParagraph: 1, startRange: word });

  reportLayout(viewport, 2000);
  viewport.getWordLayout(1).setFrame(0, { word, x: 0, y: 1500, width: 200, height: 100 });
  jest.runAllTimers();

  expect(scrollTo).toHaveBeenLastCalledWith(3600, true);
});

describe('a paragraph that gains a note', () => {
  function createSettledViewport() {
    const { viewport, scrollTo } = createViewport({ startParagraph: 5 });
    reportLayout(viewport);
    jest.runAllTimers();
    scrollTo.mockClear();
    return { viewport, scrollTo };
  }

  test('above the viewport moves the offset by the added height', () => {
    const { viewport, scrollTo } = createSettledViewport();

    viewport.setParagraphHeight(4, 360);

    expect(scrollTo.mock.calls).toEqual([[1960, false]]);
  });

  test('on screen causes no scroll', () => {
    const { viewport, scrollTo } = createSettledViewport();

    viewport.setParagraphHeight(5, 360);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
