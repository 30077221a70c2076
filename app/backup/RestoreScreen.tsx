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
  return (
    <Screen title={RESTORE_STRINGS.title}>
      <ScreenScrollView tabIndex={0}>
        <FilePrompt
          rejection={selection?.ok ? null : selection}
          isReading={isReading}
          onPick={pickBackup}
        />
      </ScreenScrollView>
    </Screen>
  );
}
