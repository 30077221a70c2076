import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findArticle } from '@/content/articles';
import { advanceTime, flushUpdates } from '@/test/clock';
import { press } from '@/test/renderApp';

// Jest has no layout engine, so tests report these heights to the Reader.
export const HEADER_HEIGHT = 400;
export const PARAGRAPH_HEIGHT = 300;
const FOOTER_HEIGHT = 500;
const VIEWPORT_HEIGHT = 700;
const WORD_WIDTH = 10;

function fireLayout(element, height: number) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}

/** Waits for every batch of paragraphs to mount, then reports the article's layout. */
export async function layOutArticle({
  paragraphHeight = PARAGRAPH_HEIGHT,
  viewportHeight = VIEWPORT_HEIGHT,
} = {}) {
  fireLayout(screen.getByTestId('article-scroll-view'), viewportHeight);
  while (!screen.queryByTestId('article-footer')) await advanceTime(32);
  fireLayout(screen.getByTestId('article-header'), HEADER_HEIGHT);
  screen.getAllByTestId('article-paragraph').forEach((view) => fireLayout(view, paragraphHeight));
  fireLayout(screen.getByTestId('article-footer'), FOOTER_HEIGHT);
  await advanceTime(150);
}

/** Opens an article from the Library and lays it out. Home or Library must be showing. */
export async function openArticle(articleId: string, layout = {}) {
  await press('நூலகம்', 'tab');
  await press(new RegExp(`^${findArticle(articleId).titleTa},`));
  await layOutArticle(layout);
}

export async function scrollToParagraph(paragraphIndex: number) {
  const y = HEADER_HEIGHT + paragraphIndex * PARAGRAPH_HEIGHT;
  fireEvent.scroll(screen.getByTestId('article-scroll-view'), {
    nativeEvent: { contentOffset: { x: 0, y } },
  });
  await flushUpdates();
}

/** Returns the offset that the app last scrolled to. */
export function getRequestedScrollOffset() {
  return jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall?.[0].y;
}

export function getWords(paragraphIndex: number) {
  const paragraph = screen.getAllByTestId('article-paragraph')[paragraphIndex];
  return within(within(paragraph).getByRole('group')).getAllByText(/./, {
    includeHiddenElements: true,
  });
}

/** Lays a paragraph out as one line, and fires a gesture that passes over `wordIndexes`. */
async function fireWordGesture(gesture: string, paragraphIndex: number, wordIndexes: number[]) {
  getWords(paragraphIndex).forEach((word, index) => {
    const layout = { x: index * WORD_WIDTH, y: 0, width: WORD_WIDTH, height: 30 };
    fireEvent(word, 'layout', { nativeEvent: { layout } });
  });
  const events = wordIndexes.map((index) => ({ state: State.ACTIVE, x: index * WORD_WIDTH, y: 0 }));
  const handler = getByGestureTestId(`paragraph-${paragraphIndex}-${gesture}`);
  await act(async () => fireGestureHandler(handler, events));
  await flushUpdates();
}

/** Long-presses `firstWordIndex` and drags to `lastWordIndex`. */
export function selectWords(paragraphIndex: number, firstWordIndex: number, lastWordIndex: number) {
  return fireWordGesture('drag', paragraphIndex, [firstWordIndex, lastWordIndex]);
}

export function tapWord(paragraphIndex: number, wordIndex: number) {
  return fireWordGesture('tap', paragraphIndex, [wordIndex]);
}
