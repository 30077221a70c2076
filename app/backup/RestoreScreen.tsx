import type { ReactElement } from 'react';

import { FilePrompt } from '@/app/backup/FilePrompt';
import { RestoreConfirmation } from '@/app/backup/RestoreConfirmation';
import { useBackupPicker } from '@/app/backup/useBackupPicker';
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
  return (
    <Screen title={RESTORE_STRINGS.title}>
      {/* The key makes each error start at its title. */}
      <ScreenScrollView key={rejection?.errorCode}>
        <FilePrompt rejection={rejection} isReading={isReading} onPick={pickBackup} />
      </ScreenScrollView>
    </Screen>
  );
}
