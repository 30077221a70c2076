import type { TextRange } from '@/types/text';
import { doRangesOverlap, isSameRange, joinRanges } from '@/utils/textRange';

/** Whole words inside one paragraph. */
export interface Selection {
  paragraphIndex: number;
  range: TextRange;
  /** The word that stays selected during a drag, or null when no drag is in progress. */
  dragAnchor: TextRange | null;
}

export type SelectionAction =
  | { type: 'select'; paragraphIndex: number; range: TextRange; dragAnchor?: TextRange }
  | { type: 'drag'; paragraphIndex: number; word: TextRange }
  | { type: 'end-drag' }
  | { type: 'tap'; paragraphIndex: number; word: TextRange; highlight?: TextRange }
  | { type: 'clear' };

export function reduceSelection(
  selection: Selection | null,
  action: SelectionAction,
): Selection | null {
  switch (action.type) {
    case 'select':
      return createSelection(action.paragraphIndex, action.range, action.dragAnchor);
    case 'drag': {
      if (!selection?.dragAnchor) return selection;
      // A second finger can start a selection in another paragraph while the first still drags.
      if (selection.paragraphIndex !== action.paragraphIndex) return selection;
      const range = joinRanges([selection.dragAnchor, action.word]);
      return isSameRange(range, selection.range) ? selection : { ...selection, range };
    }
    case 'end-drag':
      return selection && { ...selection, dragAnchor: null };
    case 'tap':
      if (selection?.paragraphIndex !== action.paragraphIndex) {
        return action.highlight ? createSelection(action.paragraphIndex, action.highlight) : null;
      }
      if (doRangesOverlap(selection.range, action.word)) return null;
      return { ...selection, range: joinRanges([selection.range, action.word]) };
    case 'clear':
      return null;
  }
}

function createSelection(
  paragraphIndex: number,
  { start, end }: TextRange,
  dragAnchor: TextRange | null = null,
): Selection {
  return { paragraphIndex, range: { start, end }, dragAnchor };
}

/** Returns the range of all the sentences that `range` touches. */
export function getEnclosingSentences(
  range: TextRange,
  sentences: readonly TextRange[],
): TextRange {
  return joinRanges([range, ...sentences.filter((sentence) => doRangesOverlap(sentence, range))]);
}

/** Extends `range` over every sentence that it touches or, if it has them all, over the next. */
export function extendToSentence(range: TextRange, sentences: readonly TextRange[]): TextRange {
  const extended = getEnclosingSentences(range, sentences);
  return isSameRange(extended, range) ? extendToNext(range, sentences) : extended;
}

/** Moves the end of `range` to the end of the next of `units`, if there is one. */
export function extendToNext(range: TextRange, units: readonly TextRange[]): TextRange {
  return { ...range, end: units.find((unit) => unit.end > range.end)?.end ?? range.end };
}

/** Removes the last word of `range`, unless it is the only one. */
export function removeLastWord(range: TextRange, words: readonly TextRange[]): TextRange {
  const selectedWords = words.filter((word) => doRangesOverlap(word, range));
  return { ...range, end: selectedWords.at(-2)?.end ?? range.end };
}
