import { SAMPLE_VOICES } from '@/dev/sampleVoices';
import type { SpeakOptions, SpeechOutcome, SpeechService } from '@/services/speech';
import type { TamilVoice } from '@/types/speech';

interface FakeSpeech extends SpeechService {
  voices: TamilVoice[];
  /** The arguments of each `speak` call. */
  utterances: ({ text: string } & SpeakOptions)[];
  /** The text that is being spoken, or null in silence. */
  currentText: string | null;
  /** An utterance lasts until the test calls this or the app stops it. */
  endUtterance(outcome: SpeechOutcome): void;
}

export function createFakeSpeech(voices = SAMPLE_VOICES): FakeSpeech {
  let resolveUtterance: ((outcome: SpeechOutcome) => void) | undefined;
  const speech: FakeSpeech = {
    voices,
    utterances: [],
    currentText: null,
    endUtterance(outcome) {
      speech.currentText = null;
      resolveUtterance?.(outcome);
    },
    listTamilVoices: async () => speech.voices,
    speak(text, options) {
      speech.stop();
      speech.utterances.push({ text, ...options });
      speech.currentText = text;
      return new Promise((resolve) => {
        resolveUtterance = resolve;
      });
    },
    stop: () => speech.endUtterance('stopped'),
    openSettings: jest.fn(async () => undefined),
  };
  return speech;
}
