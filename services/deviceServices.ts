import { openDatabaseAsync } from 'expo-sqlite';
import { Image } from 'react-native';

import { createAdSlot } from '@/services/adSlot';
import { createAnalytics } from '@/services/analytics';
import { createFileService } from '@/services/files';
import { captureImage } from '@/services/imageCapture';
import { createPdfService } from '@/services/pdf';
import type { Services } from '@/services/services';
import { createSpeechService } from '@/services/speech';

export function createDeviceServices(): Services {
  return {
    openConnection: () => openDatabaseAsync('kalvikkan.db'),
    adSlot: createAdSlot(process.env.EXPO_PUBLIC_AD_URL, (imageUrl) => Image.prefetch(imageUrl)),
    analytics: createAnalytics(process.env.EXPO_PUBLIC_ANALYTICS_URL),
    files: createFileService(),
    pdf: createPdfService(),
    captureImage,
    speech: createSpeechService(),
    getNow: () => new Date(),
    getRandom: Math.random,
  };
}
