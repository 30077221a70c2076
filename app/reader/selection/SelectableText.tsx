import { type PropsWithChildren, type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { SelectionFocus } from '@/app/reader/selection/SelectionFocus';
import {
  type ParagraphGestureOptions,
  useParagraphGesture,
} from '@/app/reader/selection/useParagraphGesture';
import { SPACING } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/reader';
import { splitSentences } from '@/domain/sentences';

interface SelectableTextProps extends ParagraphGestureOptions {
  text: string;
  selectionFocus: SelectionFocus;
}

/** A paragraph's words. A screen reader gets them as one element, with actions that select. */
export function SelectableText({
  text,
  selectionFocus,
  children,
  ...gestureOptions
}: PropsWithChildren<SelectableTextProps>): ReactElement {
  const { paragraphIndex, highlights, dispatch } = gestureOptions;
  const gesture = useParagraphGesture(gestureOptions);
  const paragraphRef = useRef<View>(null);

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

  function runScreenReaderAction(actionName: string): void {
    const action = screenReaderActions.find(({ name }) => name === actionName);
    if (!action) return;
    dispatch({ type: 'select', paragraphIndex, range: action.range });
    selectionFocus.moveToPanel(paragraphRef.current);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={paragraphRef}
        accessible
        role="group"
        aria-label={text}
        accessibilityLanguage="ta"
        accessibilityActions={screenReaderActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => runScreenReaderAction(nativeEvent.actionName)}
        // VoiceOver's double tap sends no `activate` action.
        onAccessibilityTap={() => runScreenReaderAction('activate')}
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
