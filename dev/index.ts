import { Platform } from 'react-native';

import { registerApp } from '@/app/registerApp';
import { createBrowserServices } from '@/dev/browser/standIns';
import { createFakeAdSlot } from '@/dev/fakeAdSlot';
import { createFakeAnalytics } from '@/dev/fakeAnalytics';
import { createDeviceServices } from '@/services/deviceServices';

registerApp(
  Platform.OS === 'web'
    ? createBrowserServices()
    : { ...createDeviceServices(), adSlot: createFakeAdSlot(), analytics: createFakeAnalytics() },
);
