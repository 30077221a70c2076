/** A fling has ended once it reports no scroll event for this long. */
const FLING_TIMEOUT_MS = 100;

/**
 * Identifies a touch that only stops a fling. Android's scroll view cancels the gestures of such a
 * touch, but iOS delivers it to the content.
 */
export class FlingDetector {
  didTouchStopFling = false;
  private flingDeadline = 0;

  startFling = (): void => {
    this.flingDeadline = performance.now() + FLING_TIMEOUT_MS;
  };

  recordScroll(): void {
    if (this.isFlinging()) this.startFling();
  }

  recordTouchDown = (): void => {
    this.didTouchStopFling = this.isFlinging();
  };

  private isFlinging(): boolean {
    return performance.now() < this.flingDeadline;
  }
}
