import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import type { FileExport } from '@/types/files';

interface SaveShareButtonsProps extends FileExport {
  saveLabel?: string;
  isDisabled?: boolean;
}

/** The footer of a screen that exports a file. The buttons stack if a label needs the width. */
export function SaveShareButtons({
  save,
  share,
  busyAction,
  saveLabel = COMMON_STRINGS.save,
  isDisabled = false,
}: SaveShareButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button
        variant="outline"
        icon="download-outline"
        label={saveLabel}
        onPress={save}
        isBusy={busyAction === 'save'}
        isDisabled={isDisabled || busyAction === 'share'}
        style={styles.button}
      />
      <Button
        icon="share-social-outline"
        label={COMMON_STRINGS.share}
        onPress={share}
        isBusy={busyAction === 'share'}
        isDisabled={isDisabled || busyAction === 'save'}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1, minWidth: '47%' },
});
