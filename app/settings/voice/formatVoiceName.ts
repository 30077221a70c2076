import { VOICE_STRINGS } from '@/constants/strings/settings';
import type { TamilVoice } from '@/types/speech';

/** Engines name voices with codes, so the name is the position in `voices` and the country. */
export function formatVoiceName(voice: TamilVoice, voices: readonly TamilVoice[]): string {
  const numberedName = VOICE_STRINGS.formatVoiceNumber(voices.indexOf(voice) + 1);
  const regionName = voice.region && VOICE_STRINGS.regionNames[voice.region];
  return regionName ? `${numberedName} · ${regionName}` : numberedName;
}
