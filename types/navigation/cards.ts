export type CardRouteParams = {
  Cards: undefined;
  CardReview: undefined;
  /** `passage` is a Reader selection from `articleId`, and `sentence` is the text around it. */
  CardEditor:
    { cardId?: string; articleId?: string; passage?: string; sentence?: string } | undefined;
};
