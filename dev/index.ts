import { Platform } from 'react-native';

import { registerApp } from '@/app/registerApp';
import { createBrowserStandIns } from '@/dev/browser/standIns';
import { createFakeAdSlot } from '@/dev/fakeAdSlot';
import { createFakeAnalytics } from '@/dev/fakeAnalytics';
import { createDeviceServices } from '@/services/deviceServices';

registerApp({
  ...createDeviceServices(),
  adSlot: createFakeAdSlot(),
  analytics: createFakeAnalytics(),
  ...(Platform.OS === 'web' && createBrowserStandIns()),
});
