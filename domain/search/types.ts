import type { TextRange } from '@/types/text';

export interface SearchableArticle {
  id: string;
  titleTa: string;
  bodyTa: readonly string[];
}

/** Each of `terms`, which are in lower case, stands for any of `targets`. Both may be phrases. */
export interface SearchAlias {
  terms: readonly string[];
  targets: readonly string[];
}

export interface SearchResult {
  articleId: string;
  /** The paragraph that matches best, or 0 when only the title matches. */
  paragraphIndex: number;
  /** The matched words of `bodyTa[paragraphIndex]`, in text order. */
  matchRanges: TextRange[];
  /** The matched words of `titleTa`, in text order. */
  titleRanges: TextRange[];
  /** True when a query term is missing from the article or matched only a similar word. */
  isApproximate: boolean;
}

/** One word of a query. */
export interface Term {
  /** The word as typed, normalized and in lower case. */
  text: string;
  phonemes: string;
  soundKey: string;
  kind: 'tamil' | 'latin' | 'number';
}

/** A half-open range of indexes into the terms of a query. */
export interface TermSpan {
  start: number;
  end: number;
}

/** One word of an article. */
export interface Occurrence extends TextRange {
  articleId: string;
  /** Null in the title. */
  paragraphIndex: number | null;
  /** Unique in the index. Differs by 1 only between adjacent words of one paragraph or title. */
  position: number;
}

/** All the occurrences of one spelling. The optional fields are computed on demand. */
export interface Word {
  phonemes: string;
  occurrences: Occurrence[];
  soundKey?: string;
  lemmas?: string[];
  lemmaSoundKeys?: string[];
}

interface MatchQuality {
  /** 0 for an exact spelling. Grows as the match becomes less likely to be what was meant. */
  distance: number;
  /** False for another inflection, a compound or a completion of the term. */
  isSameForm: boolean;
  isApproximate: boolean;
}

export interface WordMatch extends MatchQuality {
  word: Word;
}

export interface Hit {
  occurrence: Occurrence;
  quality: MatchQuality;
}
