import type { TextRange } from '@/types/text';
import { splitWords } from '@/utils/text';

interface Snippet {
  text: string;
  /** The matched words, as offsets into `text`. */
  ranges: TextRange[];
}

/** In UTF-16 units: about two lines on a phone. */
const MAX_SNIPPET_LENGTH = 72;
/** The most context that precedes the first match, in UTF-16 units. */
const MAX_LEAD_LENGTH = 24;
const ELLIPSIS = '…';

function findRangesWithin(ranges: readonly TextRange[], start: number, end: number): TextRange[] {
  return ranges.filter((range) => range.start >= start && range.end <= end);
}

/** Returns the first range of the densest run, so that a snippet shows a whole phrase. */
function findAnchor(ranges: readonly TextRange[]): TextRange {
  const counts = ranges.map(
    ({ start }) =>
      findRangesWithin(ranges, start, start + MAX_SNIPPET_LENGTH - MAX_LEAD_LENGTH).length,
  );
  return ranges[counts.indexOf(Math.max(...counts))] ?? { start: 0, end: 1 };
}

/** Returns the part of `paragraph` around `ranges`. It cuts only at whitespace. */
export function createSnippet(paragraph: string, ranges: readonly TextRange[]): Snippet {
  const anchor = findAnchor(ranges);
  const windowStart = Math.max(
    0,
    Math.min(anchor.start - MAX_LEAD_LENGTH, paragraph.length - MAX_SNIPPET_LENGTH),
  );
  const words = splitWords(paragraph).filter(
    (word) =>
      (word.start >= windowStart && word.end <= windowStart + MAX_SNIPPET_LENGTH) ||
      (word.start < anchor.end && word.end > anchor.start),
  );
  const start = words[0]?.start ?? 0;
  const end = words.at(-1)?.end ?? paragraph.length;
  const prefix = start > 0 ? ELLIPSIS : '';
  const suffix = end < paragraph.length && paragraph.charAt(end - 1) !== '.' ? ELLIPSIS : '';
  const offset = prefix.length - start;

  return {
    text: prefix + paragraph.slice(start, end) + suffix,
    ranges: findRangesWithin(ranges, start, end).map((range) => ({
      start: range.start + offset,
      end: range.end + offset,
    })),
  };
}
