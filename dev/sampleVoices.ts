import type { TamilVoice } from '@/types/speech';

export const SAMPLE_VOICES: TamilVoice[] = [
  { id: 'ta-in-x-tac-local', language: 'ta-IN', region: 'IN', requiresNetwork: false },
  { id: 'ta-lk-x-tad-local', language: 'ta-LK', region: 'LK', requiresNetwork: false },
  { id: 'ta-in-x-tac-network', language: 'ta-IN', region: 'IN', requiresNetwork: true },
];
