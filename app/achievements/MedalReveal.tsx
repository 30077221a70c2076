import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { BadgeMedal } from '@/components/BadgeMedal';
import { ACHIEVEMENT_STRINGS } from '@/constants/strings/achievements';
import { useTheme } from '@/context/ThemeContext';
import { playHaptic } from '@/services/haptics';
import type { Badge } from '@/types/content';
import { useAnnouncement } from '@/utils/useAnnouncement';

const SIZE = 200;
const RAY_COUNT = 12;
const RAY_STEP_DEGREES = 360 / RAY_COUNT;
const REVEAL_DURATION_MS = 550;

const RAYS_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 0.2 }, { rotate: `-${RAY_STEP_DEGREES}deg` }] },
    to: { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  animationDuration: REVEAL_DURATION_MS,
  animationTimingFunction: 'ease-out',
};
const MEDAL_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ scale: 0.4 }] },
    '50%': { transform: [{ scale: 1.1 }] },
    to: { transform: [{ scale: 1 }] },
  },
  animationDuration: REVEAL_DURATION_MS,
  animationTimingFunction: 'ease-out',
};

interface MedalRevealProps {
  badge: Badge;
  /** Called REVEAL_DURATION_MS after mounting, with or without the animation. */
  onRevealed: () => void;
}

/** A medal that scales in inside a ring of rays, with a haptic and an announcement on mounting. */
export function MedalReveal({ badge, onRevealed }: MedalRevealProps): ReactElement {
  const { colors, isMotionReduced } = useTheme();
  const reportRevealed = useEffectEvent(onRevealed);

  useAnnouncement(`${ACHIEVEMENT_STRINGS.celebrationMessage} ${badge.nameTa}`);

  useEffect(() => {
    playHaptic('success');
    const timer = setTimeout(() => reportRevealed(), REVEAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View aria-hidden style={styles.container}>
      <Animated.View style={[StyleSheet.absoluteFill, !isMotionReduced && RAYS_ANIMATION]}>
        <Svg width={SIZE} height={SIZE} viewBox="-100 -100 200 200">
          {Array.from({ length: RAY_COUNT }, (_, index) => (
            <G key={index} transform={`rotate(${index * RAY_STEP_DEGREES})`}>
              <Rect x={-3} y={-94} width={6} height={20} rx={3} fill={colors.accent} />
              <Circle cx={20} cy={-75} r={3} fill={colors.progress} />
            </G>
          ))}
        </Svg>
      </Animated.View>
      <Animated.View testID="medal" style={!isMotionReduced && MEDAL_ANIMATION}>
        <BadgeMedal icon={badge.icon} size={124} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
