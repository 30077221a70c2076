import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';

const TRANSITION_DURATION_MS = 220;

const HEIGHT_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'height',
  transitionDuration: TRANSITION_DURATION_MS,
  transitionTimingFunction: 'ease-out',
};

/** Slides `children` open and closed. They are mounted only while visible. */
export function Collapsible({
  isExpanded,
  children,
}: PropsWithChildren<{ isExpanded: boolean }>): ReactElement | null {
  const { isMotionReduced } = useTheme();
  // It is 0 until the content is measured, and again once the closing transition has ended.
  const [contentHeight, setContentHeight] = useState(0);
  const isClosing = !isExpanded && contentHeight > 0;

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => setContentHeight(0), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (!isExpanded && !isClosing) return null;
  if (isMotionReduced) return <View>{children}</View>;
  return (
    <Animated.View
      testID="height-transition"
      style={[styles.clip, HEIGHT_TRANSITION, { height: isExpanded ? contentHeight : 0 }]}
    >
      <View
        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        style={styles.content}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // Absolute positioning gives the content its natural height inside a shorter parent.
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
});
