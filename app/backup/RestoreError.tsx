import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconCaption } from '@/components/IconCaption';
import { IconIllustration } from '@/components/IconIllustration';
import { SPACING } from '@/constants/layout';
import { RESTORE_STRINGS } from '@/constants/strings/backup';
import { useAnnouncement } from '@/utils/useAnnouncement';

interface RestoreErrorProps {
  title: string;
  message: string;
}

/** A rejected file or a failed restore. `children` are the buttons. */
export function RestoreError({
  title,
  message,
  children,
}: PropsWithChildren<RestoreErrorProps>): ReactElement {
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
      <View style={styles.buttons}>{children}</View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, maxWidth: '100%', marginTop: SPACING.lg },
});
