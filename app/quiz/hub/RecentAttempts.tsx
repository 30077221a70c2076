import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatAttemptDate, formatAttemptName, formatDuration } from '@/app/quiz/formatting';
import { IconHeading } from '@/app/quiz/IconHeading';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/layout';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { QUESTION_COUNTS } from '@/domain/quiz';
import { useToday } from '@/hooks/useToday';
import type { DateKey } from '@/types/date';
import type { QuizAttempt } from '@/types/quiz';

export function RecentAttempts({ attempts }: { attempts: readonly QuizAttempt[] }): ReactElement {
  const today = useToday();
  return (
    <>
      <AppText role="heading" variant="heading" style={styles.heading}>
        {QUIZ_STRINGS.recentAttempts}
      </AppText>
      {attempts.length === 0 ? (
        <Card>
          <IconHeading
            icon="podium-outline"
            tone="primary"
            title={QUIZ_STRINGS.noAttemptsTitle}
            titleVariant="label"
            description={QUIZ_STRINGS.noAttemptsMessage}
          />
        </Card>
      ) : (
        <Card style={styles.list}>
          {attempts.map((attempt, index) => (
            <Fragment key={attempt.id}>
              {index > 0 && <Divider />}
              <AttemptRow attempt={attempt} today={today} />
            </Fragment>
          ))}
        </Card>
      )}
    </>
  );
}

function AttemptRow({ attempt, today }: { attempt: QuizAttempt; today: DateKey }): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { id, mode, score, durationSec } = attempt;
  const name = formatAttemptName(attempt, today);
  const date = formatAttemptDate(attempt, today);
  return (
    <ListRow
      aria-label={`${name}, ${date}, ${QUIZ_STRINGS.formatScore(score, QUESTION_COUNTS[mode])}`}
      icon={mode === 'daily' ? 'sunny-outline' : 'timer-outline'}
      label={name}
      description={`${date} · ${formatDuration(durationSec)}`}
      trailing={
        <>
          <AppText variant="heading" color="primary" maxScale={MAX_BAR_TEXT_SCALE}>
            {`${score}/${QUESTION_COUNTS[mode]}`}
          </AppText>
          {!isLargeText && <Icon name="chevron-forward" size={20} color="textSecondary" />}
        </>
      }
      onPress={() => navigation.navigate('QuizResult', { attemptId: id })}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
  list: { paddingVertical: SPACING.xs },
});
