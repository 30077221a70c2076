import {
  ArticleMeasurements,
  type ArticlePart,
  type TextTarget,
} from '@/app/reader/ArticleMeasurements';
import { FlingDetector } from '@/app/reader/FlingDetector';
import type { WordLayout } from '@/app/reader/WordLayout';
import type { ReadingPosition } from '@/types/reading';
import type { TextRange } from '@/types/text';

/** The time allowed for the native view to mount new content and report its earlier scrolls. */
const SCROLL_SETTLE_MS = 120;
const OFFSET_TOLERANCE = 2;

type ScrollTo = (y: number, isAnimated: boolean) => void;

interface ViewportOptions {
  wordCounts: readonly number[];
  /** The paragraph to open at, or null for the cover. */
  startParagraph: number | null;
  /** Text of `startParagraph` to scroll on to, if the paragraph is too tall for it to be visible. */
  startRange?: TextRange;
  storedPercent: number;
}

export interface ViewportState {
  /** False until the start paragraph is in place. The content is hidden until then. */
  isPositioned: boolean;
  topParagraph: number;
  /** The percentage of words above the bottom edge. Unlike stored progress, it can fall. */
  visiblePercent: number;
}

/**
 * Tracks the Reader's scroll position outside React state, so that scrolling renders nothing, and
 * returns to the same paragraph after the text is laid out again.
 */
export class ArticleViewport {
  readonly flingDetector = new FlingDetector();
  private readonly measurements: ArticleMeasurements;
  private readonly listeners = new Set<() => void>();
  private scrollTo?: ScrollTo;
  private state: ViewportState;
  private scrollOffset = 0;
  /** The paragraph to keep at the top, or null for the cover. */
  private anchorParagraph: number | null;
  /** Scroll events describe the user's position only while `tracking`. */
  private phase: 'measuring' | 'settling' | 'tracking' = 'measuring';
  private furthestPercent: number;
  /** False after a jump past `furthestPercent`, until that point has been on screen. */
  private isContiguous = false;
  private activeTarget?: TextTarget;
  private startTarget?: TextTarget;
  private settleTimer?: ReturnType<typeof setTimeout>;

  constructor({ wordCounts, startParagraph, startRange, storedPercent }: ViewportOptions) {
    const topParagraph = Math.min(startParagraph ?? 0, wordCounts.length - 1);
    this.measurements = new ArticleMeasurements(wordCounts);
    this.anchorParagraph = startParagraph === null ? null : topParagraph;
    this.startTarget = startRange && { paragraphIndex: topParagraph, range: startRange };
    this.furthestPercent = storedPercent;
    this.state = { isPositioned: startParagraph === null, topParagraph, visiblePercent: 0 };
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

  getWordLayout(paragraphIndex: number): WordLayout {
    return this.measurements.getWordLayout(paragraphIndex);
  }

  /** Returns where the top paragraph's visible text starts, or Infinity if only its notes show. */
  getTopTextOffset(): number {
    return this.measurements.getVisibleTextOffset(this.state.topParagraph, this.scrollOffset);
  }

  /** Discards the content's measurements. Call it when the content is remounted at a new size. */
  resetLayout(): void {
    clearTimeout(this.settleTimer);
    this.phase = 'measuring';
    this.measurements.clearContentHeights();
  }

  /** A height of 0 is reported for a screen that another covers, and is ignored. */
  setHeight(part: ArticlePart, height: number): void {
    if (height === 0) return;
    this.measurements.setHeight(part, height);
    this.applyLayout();
    if (part === 'viewportHeight') this.revealTarget(this.activeTarget);
  }

  /** A note added or deleted above the top paragraph moves the offset, so the text stays still. */
  setParagraphHeight(paragraphIndex: number, height: number): void {
    if (height === 0) return;
    const heightChange = this.measurements.setParagraphHeight(paragraphIndex, height);
    const isAboveViewport = paragraphIndex < this.state.topParagraph;
    if (this.phase !== 'measuring' && isAboveViewport && heightChange !== 0) {
      this.jumpTo(this.scrollOffset + heightChange);
    }
    this.applyLayout();
  }

  /** Gives the position to the user, unless the anchor has not been scrolled to yet. */
  startDrag = (): void => {
    if (this.phase === 'settling') this.startTracking();
  };

  setScrollOffset(scrollOffset: number): void {
    this.flingDetector.recordScroll();
    // An unchanged offset keeps the anchor, which may be too near the end to reach the top.
    const hasMoved = Math.abs(scrollOffset - this.scrollOffset) > OFFSET_TOLERANCE;
    if (this.phase !== 'tracking' || !hasMoved) return;
    this.scrollOffset = scrollOffset;
    this.anchorParagraph = this.measurements.getTopParagraph(scrollOffset);
    this.updateState();
  }

  /** Scrolls `target` into view, and again if the viewport resizes. Returns a function to stop. */
  keepInView(target: TextTarget): () => void {
    this.activeTarget = target;
    this.revealTarget(target);
    return () => {
      this.activeTarget = undefined;
    };
  }

  private revealTarget(target: TextTarget | undefined): void {
    if (!target || this.phase !== 'tracking') return;
    const y = this.measurements.getRevealOffset(target, this.scrollOffset);
    if (y !== null) this.scrollTo?.(y, true);
  }

  private jumpTo(scrollOffset: number): void {
    this.scrollOffset = scrollOffset;
    this.scrollTo?.(scrollOffset, false);
  }

  private startTracking(): void {
    clearTimeout(this.settleTimer);
    this.phase = 'tracking';
    this.startTarget = undefined;
  }

  private applyLayout(): void {
    if (this.phase === 'measuring') this.restoreAnchor();
    if (this.phase !== 'measuring') this.updateState();
  }

  private restoreAnchor(): void {
    const { anchorParagraph } = this;
    const y = anchorParagraph === null ? 0 : this.measurements.getParagraphOffset(anchorParagraph);
    if (y === null) return;
    if (y === 0 && this.scrollOffset === 0) return this.startTracking();

    this.phase = 'settling';
    this.jumpTo(y);
    // onLayout precedes the native mount, so the first scroll may be clamped to the old height.
    this.settleTimer = setTimeout(() => {
      const target = this.activeTarget ?? this.startTarget;
      this.jumpTo(this.scrollOffset);
      this.startTracking();
      this.revealTarget(target);
    }, SCROLL_SETTLE_MS);
  }

  private updateState(): void {
    const { top, bottom: visiblePercent } = this.measurements.getEdgePercents(this.scrollOffset);
    this.isContiguous ||= top <= this.furthestPercent;
    if (this.isContiguous) this.furthestPercent = Math.max(this.furthestPercent, visiblePercent);

    this.state = { isPositioned: true, topParagraph: this.anchorParagraph ?? 0, visiblePercent };
    this.listeners.forEach((listener) => listener());
  }
}
