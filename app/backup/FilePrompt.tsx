import type { ReactElement } from 'react';

import { RestoreError } from '@/app/backup/RestoreError';
import type { Rejection } from '@/app/backup/useBackupPicker';
import { EmptyState } from '@/components/EmptyState';
import { IconIllustration } from '@/components/IconIllustration';
import { REJECTION_STRINGS, RESTORE_STRINGS, TABLE_LABELS } from '@/constants/strings/backup';

interface FilePromptProps {
  /** Why the previously picked file cannot be restored. */
  rejection: Rejection | null;
}

export function FilePrompt({ rejection }: FilePromptProps): ReactElement {
  if (rejection) {
    return (
      <RestoreError
        title={REJECTION_STRINGS[rejection.errorCode].title}
        message={getRejectionMessage(rejection)}
      />
    );
  }
  return (
    <EmptyState
      illustration={<IconIllustration icon="refresh-outline" />}
      title={RESTORE_STRINGS.introTitle}
      message={RESTORE_STRINGS.introMessage}
    />
  );
}

function getRejectionMessage(rejection: Rejection): string {
  return rejection.errorCode === 'invalid-data' && rejection.table
    ? RESTORE_STRINGS.formatInvalidTable(TABLE_LABELS[rejection.table])
    : REJECTION_STRINGS[rejection.errorCode].message;
}
