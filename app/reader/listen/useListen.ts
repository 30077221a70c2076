import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { ListenPlayer, type ListenState } from '@/app/reader/listen/ListenPlayer';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';

type ListenControls = Pick<
  ListenPlayer,
  'start' | 'play' | 'pause' | 'skipToPrevious' | 'skipToNext' | 'close'
>;

export interface Listen extends ListenState, ListenControls {
  isOpen: boolean;
}

/**
 * Reads `paragraphs` aloud. Losing screen focus closes the player and leaving the foreground
 * pauses it. The controls keep their identity for as long as `paragraphs` does.
 */
export function useListen(paragraphs: readonly string[]): Listen {
  const { speech } = useServices();
  const { ttsRate, ttsVoice } = useSettings();
  const player = useMemo(() => new ListenPlayer(speech, paragraphs), [speech, paragraphs]);
  const state = useSyncExternalStore(player.subscribe, player.getState);

  useEffect(() => player.setSettings({ ttsRate, ttsVoice }), [player, ttsRate, ttsVoice]);

  useFocusEffect(useCallback(() => player.close, [player]));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') player.pause();
    });
    return () => subscription.remove();
  }, [player]);

  return useMemo(() => {
    const { start, play, pause, skipToPrevious, skipToNext, close } = player;
    const isOpen = state.status !== 'closed';
    return { ...state, isOpen, start, play, pause, skipToPrevious, skipToNext, close };
  }, [player, state]);
}
