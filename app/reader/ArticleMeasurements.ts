import { WordLayout } from '@/app/reader/WordLayout';
import {
  type ArticleLayout,
  getParagraphFrames,
  getParagraphScrollOffset,
  getPercentAbove,
  getRevealOffset,
  getTopParagraph,
} from '@/domain/articleLayout';
import type { TextRange } from '@/types/text';

export type ArticlePart = 'viewportHeight' | 'headerHeight' | 'footerHeight';

export interface TextTarget {
  paragraphIndex: number;
  range: TextRange;
}

/** Stores an article's measured layout, and converts between scroll offsets and text positions. */
export class ArticleMeasurements {
  private readonly wordLayouts: WordLayout[] = [];
  private layout: ArticleLayout = { paragraphHeights: [] };

  constructor(private readonly wordCounts: readonly number[]) {
    this.clearContentHeights();
  }

  clearContentHeights(): void {
    this.layout = {
      viewportHeight: this.layout.viewportHeight,
      paragraphHeights: this.wordCounts.map(() => undefined),
    };
  }

  setHeight(part: ArticlePart, height: number): void {
    this.layout[part] = height;
  }

  /** Returns the change from the previous height, or 0 for the first measurement. */
  setParagraphHeight(paragraphIndex: number, height: number): number {
    const previousHeight = this.layout.paragraphHeights[paragraphIndex] ?? height;
    this.layout.paragraphHeights[paragraphIndex] = height;
    return height - previousHeight;
  }

  getWordLayout(paragraphIndex: number): WordLayout {
    return (this.wordLayouts[paragraphIndex] ??= new WordLayout());
  }

  /** Returns null while `scrollOffset` is in the upper half of the header. */
  getTopParagraph(scrollOffset: number): number | null {
    const isAtCover = scrollOffset < (this.layout.headerHeight ?? Infinity) / 2;
    return isAtCover ? null : getTopParagraph(getParagraphFrames(this.layout), scrollOffset);
  }

  /** Returns the text offset of the paragraph's first word below `scrollOffset`, or Infinity. */
  getVisibleTextOffset(paragraphIndex: number, scrollOffset: number): number {
    const paragraph = getParagraphFrames(this.layout)[paragraphIndex];
    if (!paragraph || scrollOffset <= paragraph.top) return 0;
    const word = this.getWordLayout(paragraphIndex).findWordBelow(scrollOffset - paragraph.top);
    return word?.start ?? Infinity;
  }

  /** Returns the percentages of words above the top and the bottom edge of the viewport. */
  getEdgePercents(scrollOffset: number): { top: number; bottom: number } {
    const frames = getParagraphFrames(this.layout);
    const bottomEdge = scrollOffset + (this.layout.viewportHeight ?? 0);
    return {
      top: getPercentAbove(frames, this.wordCounts, scrollOffset),
      bottom: getPercentAbove(frames, this.wordCounts, bottomEdge),
    };
  }

  /** Returns null while too little is laid out to scroll to the paragraph. */
  getParagraphOffset(paragraphIndex: number): number | null {
    return getParagraphScrollOffset(this.layout, paragraphIndex);
  }

  /** Returns null if the target is visible at `scrollOffset`, or is not laid out. */
  getRevealOffset({ paragraphIndex, range }: TextTarget, scrollOffset: number): number | null {
    const paragraph = getParagraphFrames(this.layout)[paragraphIndex];
    const edges = this.getWordLayout(paragraphIndex).getEdgeFrames(range);
    if (!paragraph || !edges) return null;
    const { first, last } = edges;
    return getRevealOffset(
      { top: paragraph.top + first.y, height: last.y + last.height - first.y },
      { top: scrollOffset, height: this.layout.viewportHeight ?? 0 },
    );
  }
}
