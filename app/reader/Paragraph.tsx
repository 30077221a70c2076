import isDeepEqual from 'fast-deep-equal';
import { type Dispatch, memo, type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArticleViewport } from '@/app/reader/ArticleViewport';
import { SelectableText } from '@/app/reader/selection/SelectableText';
import type { SelectionFocus } from '@/app/reader/selection/SelectionFocus';
import { SelectionHandles } from '@/app/reader/selection/SelectionHandles';
import { listTextMarks, type MarkSources } from '@/app/reader/textMarks';
import { Word } from '@/app/reader/Word';
import { Icon } from '@/components/Icon';
import { NoteBubble } from '@/components/NoteBubble';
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
  selectionFocus: SelectionFocus;
  dispatchSelection: Dispatch<SelectionAction>;
}

// Props are compared deeply because the Reader filters new arrays for them on every render.
export const Paragraph = memo(function Paragraph({
  text,
  paragraphIndex,
  notes,
  isBookmarked,
  viewport,
  selectionFocus,
  dispatchSelection,
  ...markSources
}: ParagraphProps): ReactElement {
  const { highlights, selection, spokenRange } = markSources;
  const words = useMemo(() => splitWords(text), [text]);
  const wordLayout = viewport.getWordLayout(paragraphIndex);
  const marks = listTextMarks(markSources);

  const activeRange = selection?.dragAnchor ? null : (selection?.range ?? spokenRange);
  useEffect(() => {
    if (activeRange) return viewport.keepInView({ paragraphIndex, range: activeRange });
  }, [viewport, paragraphIndex, activeRange]);

  return (
    <>
      <SelectableText
        text={text}
        paragraphIndex={paragraphIndex}
        highlights={highlights}
        viewport={viewport}
        selectionFocus={selectionFocus}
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
        <NoteBubble key={note.id} note={note} numberOfLines={3} style={styles.note} />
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
  note: { marginHorizontal: SPACING.screen, marginBottom: SPACING.sm },
});
