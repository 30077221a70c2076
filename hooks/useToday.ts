import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import type { DateKey } from '@/types/date';
import { getNextMidnight, toDateKey } from '@/utils/date';

/** Returns the local date, refreshed at midnight and on return to the foreground. */
export function useToday(): DateKey {
  const { getNow } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function refreshDate(): void {
        const now = getNow();
        clearTimeout(timer);
        timer = setTimeout(refreshDate, getNextMidnight(now).getTime() - now.getTime());
        onChange();
      }
      refreshDate();
      const subscription = AppState.addEventListener('change', refreshDate);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    },
    [getNow],
  );

  return useSyncExternalStore(subscribe, () => toDateKey(getNow()));
}
