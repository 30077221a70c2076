import type { TamilVoice } from '@/types/speech';

/** Returns the voice with `preferredId`, or the first of `voices` if that one is not installed. */
export function selectVoice(
  voices: readonly TamilVoice[],
  preferredId: string | null,
): TamilVoice | undefined {
  return voices.find(({ id }) => id === preferredId) ?? voices[0];
}
