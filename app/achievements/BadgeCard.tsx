import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { BadgeMedal } from '@/components/BadgeMedal';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACING } from '@/constants/layout';
import { ACHIEVEMENT_STRINGS } from '@/constants/strings/achievements';
import { useOpenLibrary } from '@/hooks/useOpenLibrary';
import type { BadgeStatus } from '@/types/badges';
import type { BadgeRuleKey } from '@/types/content';
import { formatDate } from '@/utils/date';

/** The screen on which each metric can be raised. */
const ROUTES_BY_RULE = {
  articlesCompleted: 'Library',
  libraryPercentCompleted: 'Library',
  readingStreakDays: 'Library',
  dailyQuizScore: 'QuizHub',
  timedQuizScore: 'QuizHub',
  cardReviews: 'Cards',
  shareCards: 'Quotes',
} as const satisfies Record<BadgeRuleKey, string>;

/** An earned badge with its date, or a locked one that opens the screen where it is earned. */
export function BadgeCard({ status }: { status: BadgeStatus }): ReactElement {
  const navigation = useNavigation();
  const openLibrary = useOpenLibrary();
  const { nameTa, conditionTa, ruleKey } = status.badge;

  if (status.state === 'earned') {
    const date = formatDate(status.earnedAt);
    return (
      <Card
        accessible
        accessibilityLanguage="ta"
        role="group"
        aria-label={`${nameTa}, ${ACHIEVEMENT_STRINGS.earned}, ${date}`}
        style={styles.card}
      >
        <BadgeSummary status={status} description={date} />
      </Card>
    );
  }

  const { value, target } = status;
  const routeName = ROUTES_BY_RULE[ruleKey];
  return (
    <Card
      aria-label={`${nameTa}, ${ACHIEVEMENT_STRINGS.formatLockedProgress(value, target)}, ${conditionTa}`}
      onPress={routeName === 'Library' ? openLibrary : () => navigation.navigate(routeName)}
      style={styles.card}
    >
      <BadgeSummary status={status} description={conditionTa} />
      <ProgressBar percent={(100 * value) / target} label={`${value}/${target}`} />
    </Card>
  );
}

function BadgeSummary({
  status,
  description,
}: {
  status: BadgeStatus;
  description: string;
}): ReactElement {
  return (
    <>
      <BadgeMedal icon={status.badge.icon} size={68} isLocked={status.state === 'locked'} />
      <AppText variant="label" weight="bold" align="center" style={styles.name}>
        {status.badge.nameTa}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.description}>
        {description}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.md },
  name: { marginTop: SPACING.xs },
  description: { flexGrow: 1 },
});
