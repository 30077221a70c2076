import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconCaption } from '@/components/IconCaption';
import { IconIllustration } from '@/components/IconIllustration';
import { RESTORE_STRINGS } from '@/constants/strings/backup';
import { useAnnouncement } from '@/utils/useAnnouncement';

interface RestoreErrorProps {
  title: string;
  message: string;
}

/** A rejected file or a failed restore. */
export function RestoreError({ title, message }: RestoreErrorProps): ReactElement {
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<IconIllustration icon="alert-circle-outline" tone="error" />}
      title={title}
      message={message}
    >
      <IconCaption
        icon="shield-checkmark-outline"
        color="primary"
        text={RESTORE_STRINGS.unchanged}
      />
    </EmptyState>
  );
}
