import { SAMPLE_VOICES } from '@/dev/sampleVoices';
import { ENGINE_TIMEOUT_MS, type SpeechOutcome, type SpeechService } from '@/services/speech';

const DURATION_MS_PER_UNIT = 75;

/**
 * Takes as long as a voice would, without sound. `fault` simulates a phone with no Tamil voice
 * ('none'), an engine that never starts ('silent') or one that reports an error ('fail').
 */
export function createBrowserSpeech(fault: string | null): SpeechService {
  let resolveUtterance: ((outcome: SpeechOutcome) => void) | undefined;

  function stop(): void {
    resolveUtterance?.('stopped');
  }

  function scheduleOutcome(outcome: SpeechOutcome, delayMs: number): Promise<SpeechOutcome> {
    return new Promise((resolve) => {
      resolveUtterance = resolve;
      setTimeout(() => resolve(outcome), delayMs);
    });
  }

  return {
    listTamilVoices: async () => (fault === 'none' ? [] : SAMPLE_VOICES),
    speak(text, { rate }) {
      stop();
      if (fault === 'fail') return scheduleOutcome('failed', 0);
      if (fault === 'silent') return scheduleOutcome('failed', ENGINE_TIMEOUT_MS);
      return scheduleOutcome('finished', (text.length * DURATION_MS_PER_UNIT) / rate);
    },
    stop,
    openSettings: async () => undefined,
  };
}
