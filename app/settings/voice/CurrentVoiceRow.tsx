import type { ReactElement } from 'react';

import { formatVoiceName } from '@/app/settings/voice/formatVoiceName';
import { ListRow } from '@/components/ListRow';
import { VOICE_STRINGS } from '@/constants/strings/settings';
import { useTamilVoices } from '@/hooks/useTamilVoices';

export function CurrentVoiceRow({ onPress }: { onPress: () => void }): ReactElement {
  const { voices, selectedVoice } = useTamilVoices();

  function getDescription(): string {
    if (!voices) return VOICE_STRINGS.searching;
    return selectedVoice ? formatVoiceName(selectedVoice, voices) : VOICE_STRINGS.notInstalled;
  }

  return (
    <ListRow
      icon="headset-outline"
      label={VOICE_STRINGS.title}
      description={getDescription()}
      onPress={onPress}
    />
  );
}
