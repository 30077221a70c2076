import { type ColorName, HIGHLIGHT_COLOR_NAMES } from '@/constants/themes';
import type { Selection } from '@/domain/selection';
import type { Highlight } from '@/types/annotations';
import type { TextRange } from '@/types/text';
import { isSameRange } from '@/utils/textRange';

/** Everything that colours the words of one paragraph. */
export interface MarkSources {
  highlights: readonly Highlight[];
  selection: Selection | null;
  spokenRange: TextRange | null;
  matchRanges: readonly TextRange[];
}

interface TextMark {
  range: TextRange;
  color: ColorName;
  backgroundColor: ColorName;
}

/** Returns the marks in order of precedence: a word takes the first one that covers it. */
export function listTextMarks(sources: MarkSources): TextMark[] {
  const { highlights, selection, spokenRange, matchRanges } = sources;
  const marks: TextMark[] = [];
  // A selected highlight keeps its own colour, so that recolouring it is visible.
  if (selection && !highlights.some((highlight) => isSameRange(highlight, selection.range))) {
    marks.push({ range: selection.range, color: 'onSelection', backgroundColor: 'selection' });
  }
  if (spokenRange) marks.push({ range: spokenRange, color: 'onSpoken', backgroundColor: 'spoken' });
  for (const range of matchRanges)
    marks.push({ range, color: 'onAccent', backgroundColor: 'accent' });
  for (const highlight of highlights) {
    const backgroundColor = HIGHLIGHT_COLOR_NAMES[highlight.colour];
    marks.push({ range: highlight, color: 'onHighlight', backgroundColor });
  }
  return marks;
}
