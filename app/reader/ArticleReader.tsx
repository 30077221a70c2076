import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArticleScrollView } from '@/app/reader/ArticleScrollView';
import { ArticleViewport } from '@/app/reader/ArticleViewport';
import { ListenBar } from '@/app/reader/listen/ListenBar';
import { useListen } from '@/app/reader/listen/useListen';
import { Paragraph } from '@/app/reader/Paragraph';
import { ReaderToolbar } from '@/app/reader/ReaderToolbar';
import { ReadingProgressLine } from '@/app/reader/ReadingProgressLine';
import { ReadingSessionRecorder } from '@/app/reader/ReadingSessionRecorder';
import { SelectionFocus } from '@/app/reader/selection/SelectionFocus';
import { SelectionPanel } from '@/app/reader/selection/SelectionPanel';
import { useToastSuspension } from '@/app/reader/selection/useToastSuspension';
import { useTheme } from '@/context/ThemeContext';
import { reduceSelection } from '@/domain/selection';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { Annotations } from '@/types/annotations';
import type { Article } from '@/types/content';
import type { TextRange } from '@/types/text';
import { splitWords } from '@/utils/text';

interface ArticleReaderProps {
  article: Article;
  annotations: Annotations;
  /** The paragraph to open at, or null for the cover. Later changes are ignored. */
  startParagraph: number | null;
  /** The words of `startParagraph` that a search matched. */
  matchRanges?: readonly TextRange[];
  storedPercent: number;
}

export function ArticleReader({
  article,
  annotations,
  startParagraph,
  matchRanges = [],
  storedPercent,
}: ArticleReaderProps): ReactElement {
  const { colors } = useTheme();
  const [viewport] = useState(() => {
    const wordCounts = article.bodyTa.map((text) => splitWords(text).length);
    const [startRange] = matchRanges;
    return new ArticleViewport({ wordCounts, startParagraph, startRange, storedPercent });
  });
  const [selectionFocus] = useState(() => new SelectionFocus());
  const [selection, dispatchSelection] = useReducer(reduceSelection, null);
  const clearSelection = useCallback(() => dispatchSelection({ type: 'clear' }), []);
  const listen = useListen(article.bodyTa);
  const { pause: pauseListening, spokenSentence } = listen;
  const hasSelection = selection !== null;

  function closePanel(): void {
    selectionFocus.returnToParagraph();
    clearSelection();
  }

  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));
  useBackHandler(hasSelection || listen.isOpen, hasSelection ? closePanel : listen.close);
  useToastSuspension(hasSelection);

  // Speech would scroll the selection out of view.
  useEffect(() => {
    if (hasSelection) pauseListening();
  }, [hasSelection, pauseListening]);

  function toggleListening(): void {
    if (selection) listen.start(selection.paragraphIndex, selection.range.start);
    else if (listen.isOpen) listen.close();
    else listen.start(viewport.getState().topParagraph, viewport.getTopTextOffset());
    clearSelection();
  }

  function renderParagraph(text: string, index: number): ReactElement {
    const isInParagraph = ({ paragraph }: { paragraph: number }): boolean => paragraph === index;
    return (
      <Paragraph
        text={text}
        paragraphIndex={index}
        highlights={annotations.highlights.filter(isInParagraph)}
        notes={annotations.notes.filter(isInParagraph)}
        isBookmarked={annotations.bookmarks.some(isInParagraph)}
        selection={selection?.paragraphIndex === index ? selection : null}
        spokenRange={
          !hasSelection && spokenSentence?.paragraphIndex === index ? spokenSentence : null
        }
        matchRanges={index === startParagraph ? matchRanges : []}
        viewport={viewport}
        selectionFocus={selectionFocus}
        dispatchSelection={dispatchSelection}
      />
    );
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.readerBackground }]}>
      <ReaderToolbar
        articleId={article.id}
        bookmarks={annotations.bookmarks}
        viewport={viewport}
        isListening={listen.isOpen}
        onToggleListen={toggleListening}
        onOpenSheet={clearSelection}
      />
      <ReadingProgressLine viewport={viewport} />
      <ArticleScrollView
        article={article}
        viewport={viewport}
        isScrollEnabled={!selection?.dragAnchor}
        renderParagraph={renderParagraph}
        onLayoutReset={clearSelection}
      />
      {selection && !selection.dragAnchor && (
        <SelectionPanel
          article={article}
          annotations={annotations}
          selection={selection}
          headingRef={selectionFocus.setPanelHeading}
          dispatch={dispatchSelection}
          onClose={closePanel}
        />
      )}
      {!hasSelection && <ListenBar listen={listen} />}
      <ReadingSessionRecorder article={article} viewport={viewport} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
