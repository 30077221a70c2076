import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/layout';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import type { ResultSummary } from '@/types/quiz';

const SIZE = 168;
const STROKE_WIDTH = 12;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

// The arc itself is static: Reanimated discards an animated prop that settles while the app is in
// the background, and the ring would then show a score of 0.
const RING_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0, transform: [{ rotate: '-180deg' }] },
    to: { opacity: 1, transform: [{ rotate: '0deg' }] },
  },
  animationDuration: 550,
  animationTimingFunction: 'ease-out',
};

export function ScoreRing({
  score,
  questionCount,
}: Pick<ResultSummary, 'score' | 'questionCount'>): ReactElement {
  const { colors, isMotionReduced } = useTheme();
  const arcLength = CIRCUMFERENCE * Math.min(score / questionCount, 1);

  return (
    <View
      accessible
      accessibilityLanguage="ta"
      role="img"
      aria-label={QUIZ_STRINGS.formatScore(score, questionCount)}
      style={styles.container}
    >
      <Animated.View style={[StyleSheet.absoluteFill, !isMotionReduced && RING_ANIMATION]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.onHeader} strokeOpacity={0.2} />
          {score > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[arcLength, CIRCUMFERENCE]}
              transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
            />
          )}
        </Svg>
      </Animated.View>
      <View style={styles.figures}>
        <AppText variant="display" color="onHeader" maxScale={MAX_BAR_TEXT_SCALE}>
          {score}
        </AppText>
        <AppText variant="heading" weight="regular" color="onHeader" maxScale={MAX_BAR_TEXT_SCALE}>
          {`/ ${questionCount}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
