import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { CARD_STRINGS } from '@/constants/strings/cards';
import type { ColorName } from '@/constants/themes';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { getIntervalDays } from '@/domain/spacedRepetition';
import { type Box, type Grade, GRADES } from '@/types/studyCards';

export const GRADE_BUTTON_HEIGHT = 64;

const GRADE_COLORS: Record<Grade, { background: ColorName; foreground: ColorName }> = {
  again: { background: 'errorContainer', foreground: 'onErrorContainer' },
  hard: { background: 'accentContainer', foreground: 'onAccentContainer' },
  good: { background: 'primary', foreground: 'onPrimary' },
};

interface GradeButtonsProps {
  box: Box;
  pendingGrade: Grade | undefined;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ box, pendingGrade, onGrade }: GradeButtonsProps): ReactElement {
  const { colors, outline, isLargeText } = useTheme();
  return (
    <View style={[styles.group, !isLargeText && styles.horizontal]}>
      {GRADES.map((grade) => {
        const { background, foreground } = GRADE_COLORS[grade];
        const name = CARD_STRINGS.gradeNames[grade];
        const interval = CARD_STRINGS.formatInterval(getIntervalDays(box, grade));
        const isBusy = grade === pendingGrade;
        return (
          <Touchable
            key={grade}
            aria-label={`${name}, ${interval}`}
            aria-busy={isBusy}
            onPress={() => onGrade(grade)}
            style={[
              styles.button,
              isLargeText ? styles.fullWidthButton : styles.columnButton,
              outline,
              { backgroundColor: colors[background] },
            ]}
          >
            <AppText variant="label" weight="bold" color={foreground} maxScale={MAX_BAR_TEXT_SCALE}>
              {name}
            </AppText>
            {isBusy ? (
              <ActivityIndicator aria-hidden color={colors[foreground]} />
            ) : (
              <AppText variant="caption" color={foreground} maxScale={MAX_BAR_TEXT_SCALE}>
                {interval}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  horizontal: { flexDirection: 'row' },
  button: { alignItems: 'center', borderRadius: RADII.control },
  columnButton: { flex: 1, justifyContent: 'center', minHeight: GRADE_BUTTON_HEIGHT },
  fullWidthButton: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
});
