import { clamp, sum } from '@/utils/number';

/** A paragraph whose remaining height on screen is below this is no longer the top paragraph. */
const TOP_PARAGRAPH_MIN_HEIGHT = 28;
/** The space kept below revealed text, which is where a selection handle is drawn. */
const REVEAL_MARGIN = 16;

/** Measured heights in dp. The header, paragraphs and footer are stacked with no gaps. */
export interface ArticleLayout {
  viewportHeight?: number;
  headerHeight?: number;
  footerHeight?: number;
  /** One entry per paragraph, undefined until it has been laid out. */
  paragraphHeights: (number | undefined)[];
}

interface VerticalSpan {
  top: number;
  height: number;
}

/** Returns the frames of the leading paragraphs whose position is already known. */
export function getParagraphFrames(layout: ArticleLayout): VerticalSpan[] {
  if (layout.headerHeight === undefined) return [];
  const frames: VerticalSpan[] = [];
  let top = layout.headerHeight;
  for (const height of layout.paragraphHeights) {
    if (height === undefined) break;
    frames.push({ top, height });
    top += height;
  }
  return frames;
}

/**
 * Returns the reachable scroll offset that puts `paragraphIndex` nearest to the top, or null while
 * too little has been laid out to scroll there.
 */
export function getParagraphScrollOffset(
  layout: ArticleLayout,
  paragraphIndex: number,
): number | null {
  const frames = getParagraphFrames(layout);
  const frame = frames[paragraphIndex];
  const lastFrame = frames.at(-1);
  if (!frame || !lastFrame || layout.viewportHeight === undefined) return null;

  const maxOffset = lastFrame.top + lastFrame.height - layout.viewportHeight;
  if (frame.top <= maxOffset) return frame.top;
  if (frames.length < layout.paragraphHeights.length || layout.footerHeight === undefined) {
    return null;
  }
  return clamp(maxOffset + layout.footerHeight, 0, frame.top);
}

export function getTopParagraph(frames: readonly VerticalSpan[], scrollOffset: number): number {
  const index = frames.findIndex(
    ({ top, height }) => top + height - scrollOffset > TOP_PARAGRAPH_MIN_HEIGHT,
  );
  return index === -1 ? Math.max(frames.length - 1, 0) : index;
}

/**
 * Returns the percentage of the article's words that lie above the content offset `y`. Paragraphs
 * without a frame count as below it, so a partly mounted article cannot be completed.
 */
export function getPercentAbove(
  frames: readonly VerticalSpan[],
  wordCounts: readonly number[],
  y: number,
): number {
  const countsAbove = wordCounts.map((wordCount, index) => {
    const frame = frames[index];
    return frame ? Math.floor(wordCount * clamp((y - frame.top) / frame.height, 0, 1)) : 0;
  });
  return (100 * sum(countsAbove)) / sum(wordCounts);
}

/**
 * Returns the scroll offset that centres `target`, or shows its start if it is taller than
 * `viewport`. Returns null if it is already fully visible.
 */
export function getRevealOffset(target: VerticalSpan, viewport: VerticalSpan): number | null {
  const isVisible =
    target.top >= viewport.top &&
    target.top + target.height + REVEAL_MARGIN <= viewport.top + viewport.height;
  if (isVisible) return null;
  const spaceAbove = Math.max((viewport.height - target.height) / 2, REVEAL_MARGIN);
  return Math.max(target.top - spaceAbove, 0);
}
