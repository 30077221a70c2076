import type { WordLayout } from '@/app/reader/WordLayout';
import type { Point } from '@/domain/wordFrames';
import type { TextRange } from '@/types/text';

/** The distance in dp that a resting finger can drift. */
export const TOUCH_SLOP = 10;

/** Returns the word under a dragging finger. Jitter within `TOUCH_SLOP` of the origin is ignored. */
export class WordTracker {
  private origin: Point = { x: 0, y: 0 };

  constructor(private readonly wordLayout: WordLayout) {}

  startAt(origin: Point): TextRange | undefined {
    this.origin = origin;
    return this.moveTo(origin);
  }

  moveTo(point: Point): TextRange | undefined {
    const distance = Math.hypot(point.x - this.origin.x, point.y - this.origin.y);
    return this.wordLayout.findWordAt(distance > TOUCH_SLOP ? point : this.origin);
  }

  /** The translations are measured from the origin. */
  moveBy(translationX: number, translationY: number): TextRange | undefined {
    return this.moveTo({ x: this.origin.x + translationX, y: this.origin.y + translationY });
  }
}
