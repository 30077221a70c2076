import type { TextRange } from '@/types/text';
import { doRangesOverlap } from '@/utils/textRange';

/** A word with its rectangle in dp, relative to its paragraph. */
export interface WordFrame {
  word: TextRange;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Returns the word at `point`, or the nearest on its line. `frames` are in text order. */
export function findWordAt(frames: readonly WordFrame[], point: Point): TextRange | undefined {
  const lineStart = frames.find(({ y, height }) => point.y < y + height) ?? frames.at(-1);
  const line = frames.filter(({ y }) => y === lineStart?.y);
  return (line.find(({ x, width }) => point.x < x + width) ?? line.at(-1))?.word;
}

/** Returns the first and last word of `range`, or null if it has not been laid out. */
export function getEdgeFrames(
  frames: readonly WordFrame[],
  range: TextRange,
): { first: WordFrame; last: WordFrame } | null {
  const rangeFrames = frames.filter(({ word }) => doRangesOverlap(word, range));
  const first = rangeFrames[0];
  const last = rangeFrames.at(-1);
  return first && last ? { first, last } : null;
}
