import { openDatabaseAsync } from 'expo-sqlite';
import { Image } from 'react-native';

import { createAdSlot } from '@/services/adSlot';
import { createAnalytics } from '@/services/analytics';
import type { Services } from '@/services/services';

export function createDeviceServices(): Services {
  return {
    openConnection: () => openDatabaseAsync('kalvikkan.db'),
    adSlot: createAdSlot(process.env.EXPO_PUBLIC_AD_URL, (imageUrl) => Image.prefetch(imageUrl)),
    analytics: createAnalytics(process.env.EXPO_PUBLIC_ANALYTICS_URL),
    getNow: () => new Date(),
    getRandom: Math.random,
  };
}
