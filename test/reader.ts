import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findArticle } from '@/content/articles';
import { advanceTime, flushUpdates } from '@/test/clock';
import { fireLayout, VIEWPORT_HEIGHT } from '@/test/layout';
import { pressListRow } from '@/test/lists';
import { press } from '@/test/renderApp';

// Jest has no layout engine, so tests report these heights to the Reader.
export const HEADER_HEIGHT = 400;
export const PARAGRAPH_HEIGHT = 300;
const FOOTER_HEIGHT = 500;
const WORD_WIDTH = 100;
export const LINE_HEIGHT = 30;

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
  await pressListRow('library-list', new RegExp(`^${findArticle(articleId).titleTa},`));
  await layOutArticle(layout);
}

export function scrollToParagraph(paragraphIndex: number) {
  return scrollToOffset(HEADER_HEIGHT + paragraphIndex * PARAGRAPH_HEIGHT);
}

export async function scrollToOffset(y: number) {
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

export function listMarkedWordIndexes(paragraphIndex: number, backgroundColor: string) {
  return getWords(paragraphIndex).flatMap((word, index) =>
    StyleSheet.flatten(word.props.style).backgroundColor === backgroundColor ? [index] : [],
  );
}

/** Reports a frame of `WORD_WIDTH` by `LINE_HEIGHT` for each word of a paragraph. */
export function layOutWords(paragraphIndex: number, { wordsPerLine = Infinity } = {}) {
  getWords(paragraphIndex).forEach((word, index) => {
    const x = (index % wordsPerLine) * WORD_WIDTH;
    const y = Math.floor(index / wordsPerLine) * LINE_HEIGHT;
    const layout = { x, y, width: WORD_WIDTH, height: LINE_HEIGHT };
    fireEvent(word, 'layout', { nativeEvent: { layout } });
  });
}

/** Fires a whole gesture. The first of `events` activates it, and the others update it. */
export async function fireGesture(testId: string, events: object[]) {
  const activeEvents = events.map((event) => ({ ...event, state: State.ACTIVE }));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), activeEvents));
  await flushUpdates();
}

/** Lays a paragraph out as one line, and fires a gesture that passes over `wordIndexes`. */
function fireWordGesture(gesture: string, paragraphIndex: number, wordIndexes: number[]) {
  layOutWords(paragraphIndex);
  const events = wordIndexes.map((index) => ({ x: (index + 0.5) * WORD_WIDTH, y: 0 }));
  return fireGesture(`paragraph-${paragraphIndex}-${gesture}`, events);
}

/** Long-presses `firstWordIndex` and drags to `lastWordIndex`. */
export function selectWords(paragraphIndex: number, firstWordIndex: number, lastWordIndex: number) {
  return fireWordGesture('drag', paragraphIndex, [firstWordIndex, lastWordIndex]);
}

export function tapWord(paragraphIndex: number, wordIndex: number) {
  return fireWordGesture('tap', paragraphIndex, [wordIndex]);
}
