import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { BadgeMedal } from '@/components/BadgeMedal';
import { useTheme } from '@/context/ThemeContext';
import { useEntranceProgress } from '@/hooks/useEntranceProgress';
import { playHaptic } from '@/services/haptics';
import type { Badge } from '@/types/content';

const SIZE = 200;
const RAY_COUNT = 12;
const RAY_STEP_DEGREES = 360 / RAY_COUNT;

/** A medal that scales in inside a ring of rays, with a haptic on mounting. */
export function MedalReveal({ icon }: Pick<Badge, 'icon'>): ReactElement {
  const { colors } = useTheme();
  const progress = useEntranceProgress();
  const raysStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: progress.get() }, { rotate: `${RAY_STEP_DEGREES * progress.get()}deg` }],
  }));
  const medalStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.8, 1], [0.4, 1.1, 1]) }],
  }));

  useEffect(() => playHaptic('success'), []);

  return (
    <View aria-hidden style={styles.container}>
      <Animated.View style={[StyleSheet.absoluteFill, raysStyle]}>
        <Svg width={SIZE} height={SIZE} viewBox="-100 -100 200 200">
          {Array.from({ length: RAY_COUNT }, (_, index) => (
            <G key={index} transform={`rotate(${index * RAY_STEP_DEGREES})`}>
              <Rect x={-3} y={-94} width={6} height={20} rx={3} fill={colors.accent} />
              <Circle cx={20} cy={-75} r={3} fill={colors.progress} />
            </G>
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={medalStyle}>
        <BadgeMedal icon={icon} size={124} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
