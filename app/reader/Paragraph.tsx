import isDeepEqual from 'fast-deep-equal';
import { type Dispatch, memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArticleViewport } from '@/app/reader/ArticleViewport';
import { ParagraphNote } from '@/app/reader/ParagraphNote';
import { SelectableText } from '@/app/reader/selection/SelectableText';
import { SelectionHandles } from '@/app/reader/selection/SelectionHandles';
import { listTextMarks, type MarkSources } from '@/app/reader/textMarks';
import { Word } from '@/app/reader/Word';
import { WordLayout } from '@/app/reader/WordLayout';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/reader';
import type { SelectionAction } from '@/domain/selection';
import type { Note } from '@/types/annotations';
import { splitWords } from '@/utils/text';
import { doRangesOverlap } from '@/utils/textRange';

interface ParagraphProps extends MarkSources {
  text: string;
  paragraphIndex: number;
  notes: readonly Note[];
  isBookmarked: boolean;
  viewport: ArticleViewport;
  dispatchSelection: Dispatch<SelectionAction>;
}

// Props are compared deeply because the Reader filters new arrays for them on every render.
export const Paragraph = memo(function Paragraph({
  text,
  paragraphIndex,
  notes,
  isBookmarked,
  viewport,
  dispatchSelection,
  ...markSources
}: ParagraphProps): ReactElement {
  const { highlights, selection, spokenRange, matchRanges } = markSources;
  const words = useMemo(() => splitWords(text), [text]);
  const [wordLayout] = useState(() => new WordLayout());
  const marks = listTextMarks(markSources);

  const activeRange = selection?.dragAnchor ? null : (selection?.range ?? spokenRange);
  useEffect(() => {
    if (activeRange) return viewport.keepInView({ paragraphIndex, wordLayout, range: activeRange });
  }, [viewport, paragraphIndex, wordLayout, activeRange]);

  const [firstMatch] = matchRanges;
  useEffect(() => {
    if (firstMatch) viewport.showOnOpen({ paragraphIndex, wordLayout, range: firstMatch });
  }, [viewport, paragraphIndex, wordLayout, firstMatch]);

  return (
    <>
      <SelectableText
        text={text}
        paragraphIndex={paragraphIndex}
        highlights={highlights}
        wordLayout={wordLayout}
        dispatch={dispatchSelection}
      >
        {words.map((word, wordIndex) => {
          const mark = marks.find(({ range }) => doRangesOverlap(range, word));
          return (
            <Word
              key={word.start}
              paragraphText={text}
              word={word}
              wordIndex={wordIndex}
              wordLayout={wordLayout}
              color={mark?.color}
              backgroundColor={mark?.backgroundColor}
            />
          );
        })}
      </SelectableText>
      {isBookmarked && (
        <View
          accessible
          role="img"
          aria-label={READER_STRINGS.bookmarkedParagraph}
          style={styles.bookmark}
        >
          <Icon name="bookmark" size={16} color="primary" />
        </View>
      )}
      {notes.map((note) => (
        <ParagraphNote key={note.id} note={note} />
      ))}
      {selection && (
        <SelectionHandles
          selection={selection}
          wordLayout={wordLayout}
          dispatch={dispatchSelection}
        />
      )}
    </>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  bookmark: { position: 'absolute', top: SPACING.lg, left: 2 },
});
