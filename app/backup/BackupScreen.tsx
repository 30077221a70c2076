import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BackupPanel } from '@/app/backup/BackupPanel';
import { COUNTED_TABLES } from '@/app/backup/countedTables';
import { CountRow } from '@/app/backup/CountRow';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconCaption } from '@/components/IconCaption';
import { IconIllustration } from '@/components/IconIllustration';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { SaveShareButtons } from '@/components/SaveShareButtons';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SPACING } from '@/constants/layout';
import { BACKUP_STRINGS } from '@/constants/strings/backup';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useBackupExport, useStoredRowCounts } from '@/hooks/useBackup';
import { useOpenLibrary } from '@/hooks/useOpenLibrary';
import type { RowCounts } from '@/types/backup';

export function BackupScreen(): ReactElement {
  const counts = useStoredRowCounts();
  const backupExport = useBackupExport();
  return (
    <Screen title={BACKUP_STRINGS.title} footer={<SaveShareButtons {...backupExport} />}>
      <ScreenScrollView>
        {counts ? <BackupContents counts={counts} /> : <LoadingIndicator />}
      </ScreenScrollView>
    </Screen>
  );
}

function BackupContents({ counts }: { counts: RowCounts }): ReactElement {
  const openLibrary = useOpenLibrary();
  const nonEmptyTables = COUNTED_TABLES.filter(({ table }) => counts[table] > 0);

  if (nonEmptyTables.length === 0) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="save-outline" />}
        title={BACKUP_STRINGS.emptyTitle}
        message={BACKUP_STRINGS.emptyMessage}
        action={{
          variant: 'outline',
          icon: 'library-outline',
          label: COMMON_STRINGS.goToLibrary,
          onPress: openLibrary,
        }}
      />
    );
  }
  return (
    <>
      <BackupPanel icon="shield-checkmark-outline">
        <AppText role="heading" variant="heading" color="onHeader">
          {BACKUP_STRINGS.introTitle}
        </AppText>
        <AppText variant="caption" color="onHeaderSecondary">
          {BACKUP_STRINGS.introMessage}
        </AppText>
      </BackupPanel>
      <IconCaption icon="eye-outline" text={BACKUP_STRINGS.privacy} />
      <Card style={styles.card}>
        <AppText role="heading" variant="label" style={styles.cardTitle}>
          {BACKUP_STRINGS.contentsTitle}
        </AppText>
        {nonEmptyTables.map(({ table, icon }) => (
          <CountRow key={table} table={table} icon={icon} valueLabel={String(counts[table])}>
            <AppText variant="heading">{counts[table]}</AppText>
          </CountRow>
        ))}
      </Card>
      <IconCaption icon="add-circle-outline" text={BACKUP_STRINGS.alsoIncluded} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  cardTitle: { paddingVertical: SPACING.sm },
});
