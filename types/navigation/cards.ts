import type { SentenceSelection } from '@/types/studyCards';

export type CardRouteParams = {
  Cards: undefined;
  CardReview: undefined;
  /** Edits a stored card, prefills a new one from a Reader selection, or starts blank. */
  CardEditor: { cardId: string } | SentenceSelection | undefined;
};
