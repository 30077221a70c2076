import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { AdBanner } from '@/services/adSlot';

/** Loads the ad slot whenever the screen gains focus or the app returns to the foreground. */
export function useAdBanner(): AdBanner | 'none' {
  const { adSlot } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [banner, setBanner] = useState<AdBanner | 'none'>('none');

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    let isCurrent = true;
    adSlot.load().then((result) => {
      if (isCurrent) setBanner(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [adSlot, isFocused, isAppActive]);

  return banner;
}
