import type { ReactElement } from 'react';

import { RestoreError } from '@/app/backup/RestoreError';
import type { Rejection } from '@/app/backup/useBackupPicker';
import { Button, type ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconIllustration } from '@/components/IconIllustration';
import { REJECTION_STRINGS, RESTORE_STRINGS, TABLE_LABELS } from '@/constants/strings/backup';

interface FilePromptProps {
  /** Why the previously picked file cannot be restored. */
  rejection: Rejection | null;
  isReading: boolean;
  onPick: () => void;
}

export function FilePrompt({ rejection, isReading, onPick }: FilePromptProps): ReactElement {
  const pickLabel = rejection ? RESTORE_STRINGS.pickAnotherFile : RESTORE_STRINGS.pickFile;
  const pickButton: ButtonProps = {
    icon: 'folder-open-outline',
    label: isReading ? RESTORE_STRINGS.reading : pickLabel,
    isBusy: isReading,
    onPress: onPick,
  };

  if (rejection) {
    return (
      <RestoreError
        title={REJECTION_STRINGS[rejection.errorCode].title}
        message={getRejectionMessage(rejection)}
      >
        <Button {...pickButton} />
      </RestoreError>
    );
  }
  return (
    <EmptyState
      illustration={<IconIllustration icon="refresh-outline" />}
      title={RESTORE_STRINGS.introTitle}
      message={RESTORE_STRINGS.introMessage}
      action={pickButton}
    />
  );
}

function getRejectionMessage(rejection: Rejection): string {
  return rejection.errorCode === 'invalid-data' && rejection.table
    ? RESTORE_STRINGS.formatInvalidTable(TABLE_LABELS[rejection.table])
    : REJECTION_STRINGS[rejection.errorCode].message;
}
