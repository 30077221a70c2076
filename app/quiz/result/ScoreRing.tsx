import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/layout';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { useEntranceProgress } from '@/hooks/useEntranceProgress';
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

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ScoreRing({
  score,
  questionCount,
}: Pick<ResultSummary, 'score' | 'questionCount'>): ReactElement {
  const { colors } = useTheme();
  const progress = useEntranceProgress();
  const arcLength = CIRCUMFERENCE * Math.min(score / questionCount, 1);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE - arcLength * progress.get(),
  }));

  return (
    <View
      accessible
      accessibilityLanguage="ta"
      role="img"
      aria-label={QUIZ_STRINGS.formatScore(score, questionCount)}
      style={styles.container}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.onHeader} strokeOpacity={0.2} />
          {score > 0 && (
            <AnimatedCircle
              {...CIRCLE_PROPS}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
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
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
