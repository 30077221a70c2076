import { type Dispatch, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { WordTracker } from '@/app/reader/selection/WordTracker';
import type { WordLayout } from '@/app/reader/WordLayout';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { Selection, SelectionAction } from '@/domain/selection';
import type { WordFrame } from '@/domain/wordFrames';

const KNOB_SIZE = 14;
/** How far the touch target extends beyond the line, on the knob's side. */
const KNOB_HIT_SLOP = 28;

interface SelectionHandlesProps {
  selection: Selection;
  wordLayout: WordLayout;
  dispatch: Dispatch<SelectionAction>;
}

export function SelectionHandles(props: SelectionHandlesProps): ReactElement | null {
  const edges = props.wordLayout.getEdgeFrames(props.selection.range);
  if (!edges) return null;
  return (
    <>
      <Handle {...props} edge="start" frame={edges.first} oppositeFrame={edges.last} />
      <Handle {...props} edge="end" frame={edges.last} oppositeFrame={edges.first} />
    </>
  );
}

interface HandleProps extends SelectionHandlesProps {
  edge: 'start' | 'end';
  frame: WordFrame;
  oppositeFrame: WordFrame;
}

function Handle({
  edge,
  frame,
  oppositeFrame,
  selection,
  wordLayout,
  dispatch,
}: HandleProps): ReactElement {
  const { colors } = useTheme();
  const [tracker] = useState(() => new WordTracker(wordLayout));
  const isStart = edge === 'start';
  const position = {
    x: isStart ? frame.x : frame.x + frame.width - 1,
    y: frame.y + frame.height / 2,
  };

  const drag = Gesture.Pan()
    .withTestId(`selection-${edge}-drag`)
    .runOnJS(true)
    .minDistance(0)
    .onStart(() => {
      tracker.startAt(position);
      dispatch({ ...selection, type: 'select', dragAnchor: oppositeFrame.word });
    })
    .onUpdate(({ translationX, translationY }) => {
      // The event's x and y are relative to the handle, which moves with the selection.
      const word = tracker.moveBy(translationX, translationY);
      if (word) dispatch({ type: 'drag', paragraphIndex: selection.paragraphIndex, word });
    })
    .onEnd(() => dispatch({ type: 'end-drag' }));

  const bounds = {
    left: position.x - MIN_TOUCH_SIZE / 2,
    top: isStart ? frame.y - KNOB_HIT_SLOP : frame.y,
    height: frame.height + KNOB_HIT_SLOP,
  };
  return (
    <GestureDetector gesture={drag}>
      <View
        aria-hidden
        testID={`selection-${edge}-handle`}
        style={[styles.handle, isStart && styles.knobAbove, bounds]}
      >
        <View style={[styles.caret, { height: frame.height, backgroundColor: colors.primary }]} />
        <View style={[styles.knob, { backgroundColor: colors.primary }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Fabric flattens the paragraphs into siblings, so the next one would take the knob's touches.
  handle: { position: 'absolute', zIndex: 1, width: MIN_TOUCH_SIZE, alignItems: 'center' },
  knobAbove: { flexDirection: 'column-reverse' },
  caret: { width: 2 },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, marginVertical: -3, borderRadius: RADII.pill },
});
