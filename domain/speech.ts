import type { TamilVoice } from '@/types/speech';

export const SPEECH_RATES = [0.75, 1, 1.25, 1.5] as const;

/** Returns the next rate above `rate`, or the slowest after the fastest. */
export function getNextSpeechRate(rate: number): number {
  return SPEECH_RATES.find((candidate) => candidate > rate) ?? SPEECH_RATES[0];
}

/** Returns the voice with `preferredId`, or the first of `voices` if that one is not installed. */
export function selectVoice(
  voices: readonly TamilVoice[],
  preferredId: string | null,
): TamilVoice | undefined {
  return voices.find(({ id }) => id === preferredId) ?? voices[0];
}
