import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';

const ENTRANCE_DURATION_MS = 550;

/** Returns a value that eases from 0 to 1 after mounting. With reduced motion it starts at 1. */
export function useEntranceProgress(): SharedValue<number> {
  const { isMotionReduced } = useTheme();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) return;
    progress.set(
      withTiming(1, { duration: ENTRANCE_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress, isMotionReduced]);

  return progress;
}
