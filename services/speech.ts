import { sendIntent } from 'expo-linking';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { TamilVoice } from '@/types/speech';
import { withTimeout } from '@/utils/timeout';

/** The time that the engine gets to list its voices or to begin an utterance. */
export const ENGINE_TIMEOUT_MS = 10_000;

/** Several times the duration of one UTF-16 unit at the slowest rate. */
const UTTERANCE_TIMEOUT_MS_PER_UNIT = 500;

const TAMIL_LANGUAGE_TAG = /^tam?([-_]|$)/i;

/** iOS's scale is steeper above the default rate: about 1.17 sounds one and a half times as fast. */
const IOS_FAST_RATE_FACTOR = 1 / 3;

export type SpeechOutcome = 'finished' | 'stopped' | 'failed';

export interface SpeakOptions {
  /** One of the voices from `listTamilVoices`. */
  voice: TamilVoice;
  /** A multiple of the normal speed. */
  rate: number;
}

export interface SpeechService {
  /** Lists offline voices first. It resolves to [] if the engine fails or does not respond. */
  listTamilVoices(): Promise<TamilVoice[]>;
  /** Stops the current utterance and speaks `text`. It always resolves. */
  speak(text: string, options: SpeakOptions): Promise<SpeechOutcome>;
  stop(): void;
  /** Opens the system's speech settings. Android only: iOS has no link to them. */
  openSettings(): Promise<void>;
}

function toTamilVoice({ identifier, language }: Speech.Voice): TamilVoice {
  return {
    id: identifier,
    language,
    region: language.split(/[-_]/)[1]?.toUpperCase() ?? null,
    // Google's naming convention is the only indication that expo-speech passes on.
    requiresNetwork: identifier.endsWith('-network'),
  };
}

/** Android lists voices in no fixed order, so the id keeps the default voice stable. */
function compareVoices(first: TamilVoice, second: TamilVoice): number {
  const networkOrder = Number(first.requiresNetwork) - Number(second.requiresNetwork);
  return networkOrder || first.id.localeCompare(second.id);
}

async function listTamilVoices(): Promise<TamilVoice[]> {
  const voices = await withTimeout(Speech.getAvailableVoicesAsync(), ENGINE_TIMEOUT_MS).catch(
    () => [],
  );
  return voices
    .filter(({ language }) => TAMIL_LANGUAGE_TAG.test(language))
    .map(toTamilVoice)
    .sort(compareVoices);
}

function getEngineOptions({ voice, rate }: SpeakOptions): Speech.SpeechOptions {
  // Android reads the whole tag as a language code, so it must have no region.
  if (Platform.OS === 'android') return { voice: voice.id, language: 'ta', rate };
  return {
    voice: voice.id,
    language: voice.language,
    rate: rate > 1 ? 1 + (rate - 1) * IOS_FAST_RATE_FACTOR : rate,
    useApplicationAudioSession: false,
  };
}

interface Utterance {
  resolve: (outcome: SpeechOutcome) => void;
  timer?: ReturnType<typeof setTimeout>;
}

export function createSpeechService(): SpeechService {
  let currentUtterance: Utterance | null = null;

  /** Ignores an utterance that has already ended: iOS can report a stopped one as done. */
  function endUtterance(utterance: Utterance, outcome: SpeechOutcome): void {
    if (utterance !== currentUtterance) return;
    currentUtterance = null;
    clearTimeout(utterance.timer);
    if (outcome !== 'finished') Speech.stop().catch(console.error);
    utterance.resolve(outcome);
  }

  /** A rejected utterance or a crashed engine produces no callback at all. */
  function setFailureTimeout(utterance: Utterance, timeoutMs: number): void {
    clearTimeout(utterance.timer);
    utterance.timer = setTimeout(() => endUtterance(utterance, 'failed'), timeoutMs);
  }

  function stop(): void {
    if (currentUtterance) endUtterance(currentUtterance, 'stopped');
  }

  function speak(text: string, options: SpeakOptions): Promise<SpeechOutcome> {
    stop();
    const maxDurationMs = ENGINE_TIMEOUT_MS + text.length * UTTERANCE_TIMEOUT_MS_PER_UNIT;
    return new Promise((resolve) => {
      const utterance: Utterance = { resolve };
      currentUtterance = utterance;
      setFailureTimeout(utterance, ENGINE_TIMEOUT_MS);
      Speech.speak(text, {
        ...getEngineOptions(options),
        onStart: () => setFailureTimeout(utterance, maxDurationMs),
        onDone: () => endUtterance(utterance, 'finished'),
        onStopped: () => endUtterance(utterance, 'stopped'),
        onError: () => endUtterance(utterance, 'failed'),
      });
    });
  }

  return {
    listTamilVoices,
    speak,
    stop,
    openSettings: () =>
      sendIntent('com.android.settings.TTS_SETTINGS').catch(() =>
        sendIntent('android.settings.SETTINGS'),
      ),
  };
}
