import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Screen, type ScreenProps } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useActionLock } from '@/utils/useActionLock';

interface EditorScreenProps extends Pick<ScreenProps, 'title' | 'headerActions'> {
  hasChanges: boolean;
  /** Resolves to whether the draft was stored. On false or a rejection, the draft stays open. */
  onSave: () => Promise<boolean>;
}

/** A modal form that saves once, closes after saving, and asks before discarding a draft. */
export function EditorScreen({
  hasChanges,
  onSave,
  children,
  ...screenProps
}: PropsWithChildren<EditorScreenProps>): ReactElement {
  const navigation = useNavigation();
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved'>('editing');
  const runLocked = useActionLock();

  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [status, navigation]);

  async function saveDraft(): Promise<void> {
    setStatus('saving');
    const isSaved = await onSave().catch(() => false);
    setStatus(isSaved ? 'saved' : 'editing');
  }

  return (
    <Screen
      {...screenProps}
      isModal
      footer={
        <Button
          label={COMMON_STRINGS.save}
          isBusy={status !== 'editing'}
          onPress={() => runLocked(saveDraft)}
        />
      }
    >
      <ScreenScrollView>{children}</ScreenScrollView>
      <DiscardDialog hasUnsavedChanges={hasChanges && status !== 'saved'} />
    </Screen>
  );
}
