import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { BadgeMedal } from '@/components/BadgeMedal';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACING } from '@/constants/layout';
import { ACHIEVEMENT_STRINGS } from '@/constants/strings/achievements';
import type { BadgeStatus } from '@/types/badges';
import { formatDate } from '@/utils/date';

export function BadgeCard({ status }: { status: BadgeStatus }): ReactElement {
  const { nameTa, conditionTa, icon } = status.badge;
  const isLocked = status.state === 'locked';
  const description = isLocked ? conditionTa : formatDate(status.earnedAt);
  const stateLabel = isLocked
    ? ACHIEVEMENT_STRINGS.formatLockedProgress(status.value, status.target)
    : ACHIEVEMENT_STRINGS.earned;

  return (
    <Card
      accessible
      accessibilityLanguage="ta"
      role="group"
      aria-label={`${nameTa}, ${stateLabel}, ${description}`}
      style={styles.card}
    >
      <BadgeMedal icon={icon} size={68} isLocked={isLocked} />
      <AppText variant="label" weight="bold" align="center" style={styles.name}>
        {nameTa}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.description}>
        {description}
      </AppText>
      {isLocked && (
        <ProgressBar
          percent={(100 * status.value) / status.target}
          label={`${status.value}/${status.target}`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.md },
  name: { marginTop: SPACING.xs },
  description: { flexGrow: 1 },
});
