import { type Dispatch, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { WordLayout } from '@/app/reader/WordLayout';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { Selection, SelectionAction } from '@/domain/selection';
import type { Point, WordFrame } from '@/domain/wordFrames';

const KNOB_SIZE = 14;
/** How far the touch target extends beyond the line, on the knob's side. */
const KNOB_REACH = 28;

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
  // The handle follows the selection, so translations are added to where the drag began.
  const [dragOrigin, setDragOrigin] = useState<Point | null>(null);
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
      setDragOrigin(position);
      dispatch({ ...selection, type: 'select', dragAnchor: oppositeFrame.word });
    })
    .onUpdate(({ translationX, translationY }) => {
      const { x, y } = dragOrigin ?? position;
      const word = wordLayout.findWordAt({ x: x + translationX, y: y + translationY });
      if (word) dispatch({ type: 'drag', word });
    })
    .onEnd(() => {
      setDragOrigin(null);
      dispatch({ type: 'end-drag' });
    });

  const bounds = {
    left: position.x - MIN_TOUCH_SIZE / 2,
    top: isStart ? frame.y - KNOB_REACH : frame.y,
    height: frame.height + KNOB_REACH,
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
  handle: { position: 'absolute', width: MIN_TOUCH_SIZE, alignItems: 'center' },
  knobAbove: { flexDirection: 'column-reverse' },
  caret: { width: 2 },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, marginVertical: -3, borderRadius: RADII.pill },
});
