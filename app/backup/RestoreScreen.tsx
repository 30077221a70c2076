import type { ReactElement } from 'react';

import { FilePrompt } from '@/app/backup/FilePrompt';
import { RestoreConfirmation } from '@/app/backup/RestoreConfirmation';
import { useBackupPicker } from '@/app/backup/useBackupPicker';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { RESTORE_STRINGS } from '@/constants/strings/backup';
import { useStoredRowCounts } from '@/hooks/useBackup';

export function RestoreScreen(): ReactElement {
  const { selection, isReading, pickBackup, clearSelection } = useBackupPicker();
  const storedCounts = useStoredRowCounts();

  if (selection?.ok && storedCounts) {
    return (
      <RestoreConfirmation
        backup={selection.backup}
        storedCounts={storedCounts}
        onCancel={clearSelection}
      />
    );
  }
  const rejection = selection?.ok ? null : selection;
  const pickLabel = rejection ? RESTORE_STRINGS.pickAnotherFile : RESTORE_STRINGS.pickFile;
  const pickButton = (
    <Button
      icon="folder-open-outline"
      label={isReading ? RESTORE_STRINGS.reading : pickLabel}
      isBusy={isReading}
      onPress={pickBackup}
    />
  );
  return (
    <Screen title={RESTORE_STRINGS.title} footer={pickButton}>
      {/* The key makes each error start at its title. */}
      <ScreenScrollView key={rejection?.errorCode}>
        <FilePrompt rejection={rejection} />
      </ScreenScrollView>
    </Screen>
  );
}
