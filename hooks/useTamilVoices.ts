import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { selectVoice } from '@/domain/speech';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { TamilVoice } from '@/types/speech';

interface TamilVoices {
  /** Undefined while loading. */
  voices: TamilVoice[] | undefined;
  /** The voice that Listen uses. Undefined while loading, or if `voices` is empty. */
  selectedVoice: TamilVoice | undefined;
}

/** Lists the voices again on each return to the foreground: the user may have installed one. */
export function useTamilVoices(): TamilVoices {
  const { speech } = useServices();
  const { ttsVoice } = useSettings();
  const isAppActive = useIsAppActive();
  const { data: voices } = useQuery({
    queryKey: ['tamilVoices'],
    queryFn: () => speech.listTamilVoices(),
    enabled: isAppActive,
    networkMode: 'always',
    gcTime: 0,
  });
  return { voices, selectedVoice: voices && selectVoice(voices, ttsVoice) };
}
