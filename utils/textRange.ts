import type { TextRange } from '@/types/text';

export function doRangesOverlap(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function isSameRange(first: TextRange, second: TextRange): boolean {
  return first.start === second.start && first.end === second.end;
}

/** Returns the smallest range that contains all of `ranges`. */
export function joinRanges(ranges: readonly TextRange[]): TextRange {
  return {
    start: Math.min(...ranges.map((range) => range.start)),
    end: Math.max(...ranges.map((range) => range.end)),
  };
}
