import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ReduceMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RADII } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { playHaptic } from '@/services/haptics';

/** Also the drag distance in dp that deletes. */
const ACTION_WIDTH = 104;
const WITH_MOTION = { reduceMotion: ReduceMotion.Never };
const WITHOUT_MOTION = { reduceMotion: ReduceMotion.Always };

/** Calls `onDelete` when its card is swiped to the left. The card must also have a delete button. */
export function SwipeToDelete({
  onDelete,
  children,
}: PropsWithChildren<{ onDelete: () => void }>): ReactElement {
  const { isMotionReduced } = useTheme();
  const { width } = useWindowDimensions();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function deleteRow(): void {
    playHaptic('selection');
    onDelete();
    // A row whose deletion fails stays in the list, and must not stay open.
    swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH}
      // Leaves every rightward drag to the back gesture of iOS.
      dragOffsetFromLeftEdge={width}
      animationOptions={isMotionReduced ? WITHOUT_MOTION : WITH_MOTION}
      renderRightActions={() => <DeleteAction />}
      onSwipeableWillOpen={deleteRow}
      containerStyle={styles.container}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

function DeleteAction(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.background, { backgroundColor: colors.error }]}>
      <View style={styles.action}>
        <Icon name="trash-outline" color="onError" />
        <AppText weight="semibold" color="onError" maxScale={MAX_BAR_TEXT_SCALE}>
          {COMMON_STRINGS.delete}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  action: { width: ACTION_WIDTH, alignItems: 'center' },
});
