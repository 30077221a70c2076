import { Asset } from 'expo-asset';

import type { AdSlot } from '@/services/adSlot';

interface FakeAdSlot extends AdSlot {
  /** False simulates an offline, slow or refusing ad server. */
  isAvailable: boolean;
}

export function createFakeAdSlot(isAvailable = true): FakeAdSlot {
  const banner = {
    imageUrl: Asset.fromModule(require('./sample-banner.png')).uri,
    targetUrl: 'https://example.com/',
    altTextTa: 'மாதிரி விளம்பரம்',
  };
  const slot: FakeAdSlot = { isAvailable, load: async () => (slot.isAvailable ? banner : 'none') };
  return slot;
}
