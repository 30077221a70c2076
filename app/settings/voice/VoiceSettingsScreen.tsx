import { type ReactElement, useState } from 'react';

import { VoiceControls } from '@/app/settings/voice/VoiceControls';
import { EmptyState } from '@/components/EmptyState';
import { IconIllustration } from '@/components/IconIllustration';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { NoVoiceDialog } from '@/components/NoVoiceDialog';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { VOICE_STRINGS } from '@/constants/strings/settings';
import { NO_VOICE_STRINGS } from '@/constants/strings/speech';
import { useTamilVoices } from '@/hooks/useTamilVoices';

export function VoiceSettingsScreen(): ReactElement {
  const { voices, selectedVoice } = useTamilVoices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = (): void => setIsDialogOpen(true);

  return (
    <Screen title={VOICE_STRINGS.title}>
      <ScreenScrollView>
        {!voices && <LoadingIndicator />}
        {voices && selectedVoice && (
          <VoiceControls
            voices={voices}
            selectedVoice={selectedVoice}
            onShowInstallSteps={openDialog}
          />
        )}
        {voices?.length === 0 && (
          <EmptyState
            illustration={<IconIllustration icon="volume-mute-outline" />}
            title={NO_VOICE_STRINGS.title}
            message={NO_VOICE_STRINGS.message}
            action={{
              icon: 'download-outline',
              label: VOICE_STRINGS.showInstallSteps,
              onPress: openDialog,
            }}
          />
        )}
      </ScreenScrollView>
      {isDialogOpen && <NoVoiceDialog onClose={() => setIsDialogOpen(false)} />}
    </Screen>
  );
}
