import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { COMMON_STRINGS } from '@/constants/strings/common';

/** Asks for confirmation when the user leaves the screen while `hasUnsavedChanges` is true. */
export function DiscardDialog({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <Dialog
      title={COMMON_STRINGS.discardTitle}
      message={COMMON_STRINGS.discardMessage}
      confirmButton={{
        variant: 'danger',
        label: COMMON_STRINGS.discard,
        onPress: () => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
      cancelLabel={COMMON_STRINGS.keepEditing}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
