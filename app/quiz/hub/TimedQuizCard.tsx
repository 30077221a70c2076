import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconHeading } from '@/app/quiz/IconHeading';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GradientPanel } from '@/components/GradientPanel';
import { Icon, type IconName } from '@/components/Icon';
import { RADII, SPACING } from '@/constants/layout';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { getRemainingSeconds, QUESTION_COUNTS, TIME_LIMIT_SECONDS } from '@/domain/quiz';
import { useElapsedSeconds, useIsPastDeadline } from '@/hooks/useQuizClock';
import type { ActiveQuiz } from '@/types/quiz';

interface TimedQuizCardProps {
  activeQuiz: ActiveQuiz | null;
  bestScore: number;
}

export function TimedQuizCard({ activeQuiz, bestScore }: TimedQuizCardProps): ReactElement {
  const navigation = useNavigation();
  const isPastDeadline = useIsPastDeadline(activeQuiz);
  const isResumable = activeQuiz !== null && !isPastDeadline;
  return (
    <GradientPanel style={styles.panel}>
      <IconHeading
        icon="timer-outline"
        tone="header"
        title={QUIZ_STRINGS.modeNames.timed}
        description={QUIZ_STRINGS.formatTimedRules(QUESTION_COUNTS.timed, TIME_LIMIT_SECONDS)}
      />
      {bestScore > 0 && (
        <DetailRow
          icon="trophy"
          text={QUIZ_STRINGS.formatBestScore(bestScore, QUESTION_COUNTS.timed)}
        />
      )}
      {isResumable && <RemainingTimeRow startedAt={activeQuiz.startedAt} />}
      <Button
        variant="accent"
        label={isResumable ? QUIZ_STRINGS.resumeTimed : QUIZ_STRINGS.startTimed}
        onPress={() => navigation.navigate('Quiz', { mode: 'timed' })}
      />
    </GradientPanel>
  );
}

function RemainingTimeRow({ startedAt }: { startedAt: string }): ReactElement {
  const remainingSeconds = getRemainingSeconds(useElapsedSeconds(startedAt));
  return <DetailRow icon="hourglass" text={QUIZ_STRINGS.formatRemainingTime(remainingSeconds)} />;
}

function DetailRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.detailRow}>
      <Icon name={icon} size={20} color="accent" />
      <AppText variant="label" weight="regular" color="onHeader" style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.feature },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  detailText: { flex: 1 },
});
