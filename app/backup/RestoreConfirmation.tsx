import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { RestoreError } from '@/app/backup/RestoreError';
import { RestoreProgress } from '@/app/backup/RestoreProgress';
import { RestoreSummary } from '@/app/backup/RestoreSummary';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { RESTORE_STRINGS } from '@/constants/strings/backup';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useToast } from '@/context/ToastContext';
import { useRestore } from '@/hooks/useRestore';
import type { Backup, RowCounts } from '@/types/backup';
import { DOUBLE_TAP_TIMEOUT_MS, useActionLock } from '@/utils/useActionLock';

const MIN_BUTTON_WIDTH = 130;

interface RestoreConfirmationProps {
  backup: Backup;
  storedCounts: RowCounts;
  onCancel: () => void;
}

/** The Restore screen once a valid file is picked: its summary, then progress or a failure. */
export function RestoreConfirmation({
  backup,
  storedCounts,
  onCancel,
}: RestoreConfirmationProps): ReactElement {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { status, percent, startRestore } = useRestore(backup);
  // Both buttons share the lock: the second tap of a double tap can reach the adjacent one.
  const runLocked = useActionLock(DOUBLE_TAP_TIMEOUT_MS);
  const confirmRestore = (): Promise<void> => runLocked(startRestore);
  const cancelRestore = (): Promise<void> => runLocked(onCancel);

  usePreventRemove(status === 'restoring', () =>
    showToast({ message: RESTORE_STRINGS.pleaseWait }),
  );

  // An effect, because navigation stays blocked until the new status has rendered.
  useEffect(() => {
    if (status !== 'restored') return;
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    showToast({ message: RESTORE_STRINGS.restored });
  }, [status, navigation, showToast]);

  const confirmLabel = status === 'failed' ? COMMON_STRINGS.retry : RESTORE_STRINGS.confirm;
  const footer = (status === 'idle' || status === 'failed') && (
    <Grid maxColumns={2} minCellWidth={MIN_BUTTON_WIDTH}>
      <Button variant="outline" label={COMMON_STRINGS.cancel} onPress={cancelRestore} />
      <Button variant="danger" label={confirmLabel} onPress={confirmRestore} />
    </Grid>
  );

  return (
    <Screen title={RESTORE_STRINGS.title} footer={footer}>
      {/* The key makes each status start at the top. */}
      <ScreenScrollView key={status}>
        {status === 'idle' && <RestoreSummary backup={backup} storedCounts={storedCounts} />}
        {status === 'restoring' && <RestoreProgress percent={percent} />}
        {status === 'failed' && (
          <RestoreError
            title={RESTORE_STRINGS.failedTitle}
            message={RESTORE_STRINGS.failedMessage}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
