import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconIllustration } from '@/components/IconIllustration';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACING } from '@/constants/layout';
import { RESTORE_STRINGS } from '@/constants/strings/backup';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useAnnouncement } from '@/utils/useAnnouncement';

export function RestoreProgress({ percent }: { percent: number }): ReactElement {
  useAnnouncement(RESTORE_STRINGS.restoringTitle);
  return (
    <EmptyState
      illustration={<IconIllustration icon="hourglass-outline" />}
      title={RESTORE_STRINGS.restoringTitle}
      message={RESTORE_STRINGS.restoringMessage}
    >
      <Card style={styles.card}>
        <ProgressBar percent={percent} label={COMMON_STRINGS.formatPercent(percent)} />
      </Card>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', marginTop: SPACING.lg },
});
