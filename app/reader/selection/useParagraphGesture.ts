import { type Dispatch, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { ArticleViewport } from '@/app/reader/ArticleViewport';
import { TOUCH_SLOP, WordTracker } from '@/app/reader/selection/WordTracker';
import type { SelectionAction } from '@/domain/selection';
import type { Point } from '@/domain/wordFrames';
import { playHaptic } from '@/services/haptics';
import type { Highlight } from '@/types/annotations';
import { doRangesOverlap } from '@/utils/textRange';

const LONG_PRESS_MS = 350;

export interface ParagraphGestureOptions {
  paragraphIndex: number;
  highlights: readonly Highlight[];
  viewport: ArticleViewport;
  dispatch: Dispatch<SelectionAction>;
}

/** Turns a tap, or a long press and drag, on a paragraph's words into selection actions. */
export function useParagraphGesture({
  paragraphIndex,
  highlights,
  viewport,
  dispatch,
}: ParagraphGestureOptions): ComposedGesture {
  const [tracker] = useState(() => new WordTracker(viewport.getWordLayout(paragraphIndex)));
  const { flingDetector } = viewport;

  function startDrag(point: Point): void {
    const word = tracker.startAt(point);
    if (!word || flingDetector.didTouchStopFling) return;
    playHaptic('selection');
    dispatch({ type: 'select', paragraphIndex, range: word, dragAnchor: word });
  }

  function updateDrag(point: Point): void {
    const word = tracker.moveTo(point);
    if (word) dispatch({ type: 'drag', paragraphIndex, word });
  }

  function tapWord(point: Point): void {
    const word = tracker.startAt(point);
    if (!word || flingDetector.didTouchStopFling) return;
    const highlight = highlights.find((range) => doRangesOverlap(range, word));
    dispatch({ type: 'tap', paragraphIndex, word, highlight });
  }

  const longPressDrag = Gesture.Pan()
    .withTestId(`paragraph-${paragraphIndex}-drag`)
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onBegin(flingDetector.recordTouchDown)
    .onStart(startDrag)
    .onUpdate(updateDrag)
    .onEnd(() => dispatch({ type: 'end-drag' }));
  const tap = Gesture.Tap()
    .withTestId(`paragraph-${paragraphIndex}-tap`)
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP)
    .onBegin(flingDetector.recordTouchDown)
    .onStart(tapWord);
  return Gesture.Race(longPressDrag, tap);
}
