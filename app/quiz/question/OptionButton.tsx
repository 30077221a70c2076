import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOptionVariant } from '@/app/quiz/formatting';
import { AppText } from '@/components/AppText';
import { FittedText } from '@/components/FittedText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { useTheme } from '@/context/ThemeContext';
import { type QuizItem, UNANSWERED } from '@/types/quiz';

const STATE_COLORS = {
  neutral: { background: 'surface', border: 'border', marker: 'surfaceVariant' },
  correct: { background: 'primaryContainer', border: 'primary', marker: 'primary' },
  incorrect: { background: 'errorContainer', border: 'error', marker: 'error' },
} as const;
type OptionState = keyof typeof STATE_COLORS;

interface OptionButtonProps {
  item: QuizItem;
  optionIndex: number;
  onPress: () => void;
}

function getOptionState({ question, answer }: QuizItem, optionIndex: number): OptionState {
  if (answer === UNANSWERED) return 'neutral';
  if (optionIndex === question.correctIndex) return 'correct';
  return optionIndex === answer ? 'incorrect' : 'neutral';
}

export function OptionButton({ item, optionIndex, onPress }: OptionButtonProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const state = getOptionState(item, optionIndex);
  const { background, border, marker } = STATE_COLORS[state];
  const letter = QUIZ_STRINGS.optionLetters[optionIndex];
  const { options } = item.question;
  const text = options[optionIndex] ?? '';
  const stateSuffix = state === 'neutral' ? '' : `, ${QUIZ_STRINGS.optionStates[state]}`;

  return (
    <Touchable
      aria-label={`${letter}, ${text}${stateSuffix}`}
      disabled={item.answer !== UNANSWERED}
      onPress={() => onPress()}
      style={[
        styles.option,
        !isLargeText && styles.horizontal,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      <View style={[styles.marker, { backgroundColor: colors[marker] }]}>
        {state === 'correct' && <Icon name="checkmark" size={20} color="onPrimary" />}
        {state === 'incorrect' && <Icon name="close" size={20} color="onError" />}
        {state === 'neutral' && (
          <AppText weight="semibold" color="textSecondary" maxScale={1.25}>
            {letter}
          </AppText>
        )}
      </View>
      <FittedText
        variant={getOptionVariant(item.question)}
        weight="semibold"
        style={!isLargeText && styles.text}
        isInCard
        sizingText={options.join(' ')}
      >
        {text}
      </FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { columnGap: SPACING.md, padding: SPACING.md, borderWidth: 2, borderRadius: RADII.card },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  marker: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  text: { flex: 1 },
});
