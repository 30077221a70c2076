import type { WordLayout } from '@/app/reader/WordLayout';
import {
  type ArticleLayout,
  getParagraphFrames,
  getParagraphScrollOffset,
  getPercentAbove,
  getRevealOffset,
  getTopParagraph,
} from '@/domain/articleLayout';
import type { ReadingPosition } from '@/types/reading';
import type { TextRange } from '@/types/text';

/** The time allowed for the native view to mount new content and report its earlier scrolls. */
const SCROLL_SETTLE_MS = 120;
const OFFSET_TOLERANCE = 2;

type ScrollTo = (y: number, isAnimated: boolean) => void;

interface TextTarget {
  paragraphIndex: number;
  wordLayout: WordLayout;
  range: TextRange;
}

export interface ViewportState {
  /** False until the start paragraph is in place. The content is hidden until then. */
  isPositioned: boolean;
  topParagraph: number;
  /** The percentage of words above the bottom edge. Unlike stored progress, it can fall. */
  visiblePercent: number;
}

/**
 * Tracks the Reader's layout and scroll offset outside React state, so that scrolling renders
 * nothing, and returns to the same paragraph after the text is laid out again.
 */
export class ArticleViewport {
  private readonly listeners = new Set<() => void>();
  private scrollTo?: ScrollTo;
  private layout: ArticleLayout;
  private state: ViewportState;
  private scrollOffset = 0;
  /** The paragraph to keep at the top, or null for the cover. */
  private anchorParagraph: number | null;
  /** Scroll events describe the user's position only while `tracking`. */
  private phase: 'measuring' | 'scrolling' | 'tracking' = 'measuring';
  /** False after a jump past `furthestPercent`, until that point has been on screen. */
  private isContiguous = false;
  private activeTarget: TextTarget | null = null;
  private openingTarget: TextTarget | null = null;
  private settleTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly wordCounts: readonly number[],
    startParagraph: number | null,
    private furthestPercent: number,
  ) {
    this.anchorParagraph =
      startParagraph === null ? null : Math.min(startParagraph, wordCounts.length - 1);
    this.layout = { paragraphHeights: wordCounts.map(() => undefined) };
    this.state = {
      isPositioned: startParagraph === null,
      topParagraph: this.anchorParagraph ?? 0,
      visiblePercent: 0,
    };
  }

  attachScrollView(scrollTo: ScrollTo): void {
    this.scrollTo = scrollTo;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getState = (): ViewportState => this.state;

  getPosition = (): ReadingPosition => ({
    lastParagraph: this.state.topParagraph,
    percent: this.furthestPercent,
  });

  /** Discards the content's measurements. Call it when the content is remounted at a new size. */
  resetLayout(): void {
    clearTimeout(this.settleTimer);
    this.phase = 'measuring';
    this.layout = {
      viewportHeight: this.layout.viewportHeight,
      paragraphHeights: this.wordCounts.map(() => undefined),
    };
  }

  /** A height of 0 is reported for a screen that another covers, and is ignored. */
  setHeight(part: 'viewportHeight' | 'headerHeight' | 'footerHeight', height: number): void {
    if (height === 0) return;
    this.layout[part] = height;
    this.applyLayout();
    if (part === 'viewportHeight') this.revealTarget(this.activeTarget);
  }

  setParagraphHeight(paragraphIndex: number, height: number): void {
    if (height === 0) return;
    this.layout.paragraphHeights[paragraphIndex] = height;
    this.applyLayout();
  }

  /** Gives the position to the user, even if the anchor has not been restored yet. */
  startTracking = (): void => {
    clearTimeout(this.settleTimer);
    this.phase = 'tracking';
  };

  setScrollOffset(scrollOffset: number): void {
    // An unchanged offset keeps the anchor, which may be too near the end to reach the top.
    const hasMoved = Math.abs(scrollOffset - this.scrollOffset) > OFFSET_TOLERANCE;
    if (this.phase !== 'tracking' || !hasMoved) return;
    this.scrollOffset = scrollOffset;
    const isAtCover = scrollOffset < (this.layout.headerHeight ?? Infinity) / 2;
    this.anchorParagraph = isAtCover
      ? null
      : getTopParagraph(getParagraphFrames(this.layout), scrollOffset);
    this.updateState();
  }

  /** Scrolls `target` into view, and again if the viewport resizes. Returns a function to stop. */
  keepInView(target: TextTarget): () => void {
    this.activeTarget = target;
    this.revealTarget(target);
    return () => {
      this.activeTarget = null;
    };
  }

  /** Scrolls to `target` once, if the start paragraph is too tall for it to be visible. */
  showOnOpen(target: TextTarget): void {
    if (!this.state.isPositioned) this.openingTarget = target;
  }

  private revealTarget(target: TextTarget | null): void {
    if (!target || this.phase !== 'tracking') return;
    const paragraph = getParagraphFrames(this.layout)[target.paragraphIndex];
    const edges = target.wordLayout.getEdgeFrames(target.range);
    if (!paragraph || !edges) return;
    const y = getRevealOffset(
      {
        top: paragraph.top + edges.first.y,
        height: edges.last.y + edges.last.height - edges.first.y,
      },
      { top: this.scrollOffset, height: this.layout.viewportHeight ?? 0 },
    );
    if (y !== null) this.scrollTo?.(y, true);
  }

  private applyLayout(): void {
    if (this.phase === 'measuring') this.restoreAnchor();
    if (this.phase !== 'measuring') this.updateState();
  }

  private restoreAnchor(): void {
    const y =
      this.anchorParagraph === null
        ? 0
        : getParagraphScrollOffset(this.layout, this.anchorParagraph);
    if (y === null) return;
    if (y === 0 && this.scrollOffset === 0) return this.startTracking();

    this.phase = 'scrolling';
    this.scrollOffset = y;
    this.scrollTo?.(y, false);
    // onLayout precedes the native mount, so the first scroll may be clamped to the old height.
    this.settleTimer = setTimeout(() => {
      this.scrollTo?.(y, false);
      this.startTracking();
      this.revealTarget(this.activeTarget ?? this.openingTarget);
      this.openingTarget = null;
    }, SCROLL_SETTLE_MS);
  }

  private updateState(): void {
    const frames = getParagraphFrames(this.layout);
    const bottomEdge = this.scrollOffset + (this.layout.viewportHeight ?? 0);
    const visiblePercent = getPercentAbove(frames, this.wordCounts, bottomEdge);
    this.isContiguous ||=
      getPercentAbove(frames, this.wordCounts, this.scrollOffset) <= this.furthestPercent;
    if (this.isContiguous) this.furthestPercent = Math.max(this.furthestPercent, visiblePercent);

    this.state = { isPositioned: true, topParagraph: this.anchorParagraph ?? 0, visiblePercent };
    this.listeners.forEach((listener) => listener());
  }
}
