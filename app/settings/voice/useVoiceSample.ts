import { useEffect, useRef, useState } from 'react';

import { VOICE_STRINGS } from '@/constants/strings/settings';
import { useServices } from '@/context/ServicesContext';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { SpeakOptions } from '@/services/speech';

export type SampleStatus = 'idle' | 'playing' | 'failed';

interface VoiceSample {
  status: SampleStatus;
  playSample: (options: SpeakOptions) => Promise<void>;
  stopSample: () => void;
}

/** Speaks the sample sentence. It stops when the screen closes or the app leaves the foreground. */
export function useVoiceSample(): VoiceSample {
  const { speech } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<SampleStatus>('idle');
  const latestRequestIdRef = useRef(0);

  useEffect(() => {
    if (isAppActive) return () => speech.stop();
  }, [speech, isAppActive]);

  async function playSample(options: SpeakOptions): Promise<void> {
    const requestId = ++latestRequestIdRef.current;
    setStatus('playing');
    const outcome = await speech.speak(VOICE_STRINGS.sampleText, options);
    if (requestId !== latestRequestIdRef.current) return;
    setStatus(outcome === 'failed' ? 'failed' : 'idle');
  }

  return { status, playSample, stopSample: () => speech.stop() };
}
