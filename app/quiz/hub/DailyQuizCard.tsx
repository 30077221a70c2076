import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconHeading } from '@/app/quiz/IconHeading';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { useTheme } from '@/context/ThemeContext';
import { QUESTION_COUNTS } from '@/domain/quiz';
import type { DailyQuizStatus } from '@/types/quiz';

export function DailyQuizCard({ status }: { status: DailyQuizStatus }): ReactElement {
  const navigation = useNavigation();
  const { colors, outline, isLargeText } = useTheme();
  return (
    <Card style={styles.card}>
      <IconHeading
        icon="sunny-outline"
        tone="accent"
        title={QUIZ_STRINGS.modeNames.daily}
        description={QUIZ_STRINGS.formatDailyRules(QUESTION_COUNTS.daily)}
      />
      {status.state === 'in-progress' && (
        <ProgressBar
          percent={(100 * status.answeredCount) / QUESTION_COUNTS.daily}
          label={`${status.answeredCount}/${QUESTION_COUNTS.daily}`}
        />
      )}
      {status.state === 'completed' ? (
        <Touchable
          onPress={() => navigation.navigate('QuizResult', { attemptId: status.attemptId })}
          style={[styles.completed, outline, { backgroundColor: colors.primaryContainer }]}
        >
          {!isLargeText && <Icon name="checkmark-circle" color="onPrimaryContainer" />}
          <AppText variant="label" color="onPrimaryContainer" style={styles.completedLabel}>
            {QUIZ_STRINGS.formatCompleted(status.score, QUESTION_COUNTS.daily)}
          </AppText>
          <Icon name="chevron-forward" size={20} color="onPrimaryContainer" />
        </Touchable>
      ) : (
        <Button
          label={status.state === 'available' ? QUIZ_STRINGS.startDaily : QUIZ_STRINGS.resumeDaily}
          onPress={() => navigation.navigate('Quiz', { mode: 'daily' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, borderRadius: RADII.feature },
  completed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  completedLabel: { flex: 1 },
});
