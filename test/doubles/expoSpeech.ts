import type { SpeechOptions, Voice } from 'expo-speech';
import { Platform } from 'react-native';

// A double of expo-speech that follows SpeechModule.kt or SpeechModule.swift, by `Platform.OS`.

const ANDROID_MAX_INPUT_LENGTH = 4000;

export const engine = {
  voices: [] as Pick<Voice, 'identifier' | 'language'>[],
  /** Both platforms append to a queue. The first utterance is the audible one. */
  queue: [] as ({ text: string } & SpeechOptions)[],
  startUtterance: () => engine.queue[0].onStart(),
  finishUtterance: () => engine.queue.shift().onDone(),
  /** Android only: iOS never emits an error. */
  failUtterance: () => engine.queue.shift().onError(new Error()),
};

export const getAvailableVoicesAsync = jest.fn(async () => engine.voices);

/** A native rejection reaches no callback. */
export function speak(text: string, options: SpeechOptions) {
  const isAccepted =
    Platform.OS === 'android'
      ? text.length <= ANDROID_MAX_INPUT_LENGTH
      : engine.voices.some(({ identifier }) => identifier === options.voice);
  if (isAccepted) engine.queue.push({ text, ...options });
}

/** Callbacks arrive later, and iOS reports an interrupted utterance as done. */
export async function stop() {
  for (const { onDone, onStopped } of engine.queue.splice(0)) {
    setTimeout(Platform.OS === 'ios' ? onDone : onStopped);
  }
}
