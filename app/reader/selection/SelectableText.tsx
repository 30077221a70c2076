import { type Dispatch, type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { WordLayout } from '@/app/reader/WordLayout';
import { SPACING } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/reader';
import type { SelectionAction } from '@/domain/selection';
import { splitSentences } from '@/domain/sentences';
import type { Point } from '@/domain/wordFrames';
import { playHaptic } from '@/services/haptics';
import type { Highlight } from '@/types/annotations';
import type { TextRange } from '@/types/text';
import { doRangesOverlap } from '@/utils/textRange';

const LONG_PRESS_MS = 350;
const TAP_MAX_DISTANCE = 10;

interface SelectableTextProps {
  text: string;
  paragraphIndex: number;
  highlights: readonly Highlight[];
  wordLayout: WordLayout;
  dispatch: Dispatch<SelectionAction>;
}

/** Turns touches and screen-reader actions on a paragraph's words into selection actions. */
export function SelectableText({
  text,
  paragraphIndex,
  highlights,
  wordLayout,
  dispatch,
  children,
}: PropsWithChildren<SelectableTextProps>): ReactElement {
  function createWordHandler(handleWord: (word: TextRange) => void): (point: Point) => void {
    return (point) => {
      const word = wordLayout.findWordAt(point);
      if (word) handleWord(word);
    };
  }

  function startDrag(word: TextRange): void {
    playHaptic('selection');
    dispatch({ type: 'select', paragraphIndex, range: word, dragAnchor: word });
  }

  function tapWord(word: TextRange): void {
    const highlight = highlights.find((range) => doRangesOverlap(range, word));
    dispatch({ type: 'tap', paragraphIndex, word, highlight });
  }

  const longPressDrag = Gesture.Pan()
    .withTestId(`paragraph-${paragraphIndex}-drag`)
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(createWordHandler(startDrag))
    .onUpdate(createWordHandler((word) => dispatch({ type: 'drag', word })))
    .onEnd(() => dispatch({ type: 'end-drag' }));
  const tap = Gesture.Tap()
    .withTestId(`paragraph-${paragraphIndex}-tap`)
    .runOnJS(true)
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(createWordHandler(tapWord));

  const sentences = useMemo(() => splitSentences(text), [text]);
  const screenReaderActions = [
    {
      name: 'activate',
      label: READER_STRINGS.selectParagraph,
      range: { start: 0, end: text.length },
    },
    ...sentences.map((range, index) => ({
      name: `sentence-${index}`,
      label: READER_STRINGS.formatSelectSentence(index + 1),
      range,
    })),
    ...highlights.map((range, index) => ({
      name: `highlight-${index}`,
      label: READER_STRINGS.formatSelectHighlight(index + 1),
      range,
    })),
  ];

  return (
    <GestureDetector gesture={Gesture.Race(longPressDrag, tap)} touchAction="pan-y">
      <View
        accessible
        role="group"
        aria-label={text}
        accessibilityLanguage="ta"
        accessibilityActions={screenReaderActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = screenReaderActions.find(({ name }) => name === nativeEvent.actionName);
          if (action) dispatch({ type: 'select', paragraphIndex, range: action.range });
        }}
      >
        <View aria-hidden style={styles.words}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: SPACING.screen,
    // Each word's trailing space supplies the rest of the right margin.
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
