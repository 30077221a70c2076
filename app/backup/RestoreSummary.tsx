import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupPanel } from '@/app/backup/BackupPanel';
import { CountComparison } from '@/app/backup/CountComparison';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { RESTORE_STRINGS } from '@/constants/strings/backup';
import { useTheme } from '@/context/ThemeContext';
import { countBackupRows } from '@/domain/backup';
import type { Backup, RowCounts } from '@/types/backup';
import { formatDate } from '@/utils/date';
import { useAnnouncement } from '@/utils/useAnnouncement';

interface RestoreSummaryProps {
  backup: Backup;
  storedCounts: RowCounts;
}

export function RestoreSummary({ backup, storedCounts }: RestoreSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { colors, isLargeText } = useTheme();
  useAnnouncement(RESTORE_STRINGS.warningTitle);

  const datePanel = (
    <BackupPanel icon="calendar-outline">
      <AppText variant="caption" color="onHeaderSecondary">
        {RESTORE_STRINGS.exportedAt}
      </AppText>
      <AppText variant="heading" color="onHeader">
        {formatDate(backup.exportedAt, 'MMMM d, yyyy, HH:mm')}
      </AppText>
    </BackupPanel>
  );

  // With large text the warning comes first, so that it is on screen with the confirm button.
  return (
    <>
      {!isLargeText && datePanel}
      <Card style={[styles.warning, { backgroundColor: colors.errorContainer }]}>
        <View style={styles.warningHeader}>
          {!isLargeText && <Icon name="warning-outline" size={22} color="onErrorContainer" />}
          <AppText role="heading" variant="label" color="onErrorContainer" style={styles.fill}>
            {RESTORE_STRINGS.warningTitle}
          </AppText>
        </View>
        <AppText variant="caption" color="onErrorContainer">
          {RESTORE_STRINGS.warningMessage}
        </AppText>
        <Button
          variant="outline"
          icon="save-outline"
          label={RESTORE_STRINGS.backUpFirst}
          onPress={() => navigation.navigate('Backup')}
          style={styles.backUpButton}
        />
      </Card>
      {isLargeText && datePanel}
      <CountComparison storedCounts={storedCounts} backupCounts={countBackupRows(backup)} />
    </>
  );
}

const styles = StyleSheet.create({
  warning: { gap: SPACING.xs },
  warningHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  backUpButton: { marginTop: SPACING.sm },
});
