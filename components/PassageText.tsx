import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { MarkedText } from '@/components/MarkedText';
import { ANNOTATION_STRINGS } from '@/constants/strings/annotations';
import type { Passage } from '@/types/annotations';

interface PassageTextProps {
  passage: Passage;
  numberOfLines?: number;
}

/** The annotated text in its highlight colour, with a notice if the article no longer has it. */
export function PassageText({ passage, numberOfLines }: PassageTextProps): ReactElement {
  const { text, colour, isAnchored } = passage;
  return (
    <>
      {colour && isAnchored ? (
        <MarkedText text={text} highlightColour={colour} numberOfLines={numberOfLines} />
      ) : (
        <AppText numberOfLines={numberOfLines}>{text}</AppText>
      )}
      {!isAnchored && (
        <AppText variant="caption" weight="semibold" color="onAccentContainer">
          {ANNOTATION_STRINGS.passageRemoved}
        </AppText>
      )}
    </>
  );
}
