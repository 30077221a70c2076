import { useEffect, useState } from 'react';

const BATCH_SIZE = 3;
const BATCH_DELAY_MS = 32;

/**
 * Returns how many of `itemCount` items to render: at first a batch from `firstVisibleIndex`, then
 * further batches with time for touches in between. Unlike a virtualized list, every item ends up
 * measured, so a scroll to any of them is exact.
 */
export function useMountedCount(itemCount: number, firstVisibleIndex = 0): number {
  const [mountedCount, setMountedCount] = useState(firstVisibleIndex + BATCH_SIZE);

  useEffect(() => {
    if (mountedCount >= itemCount) return;
    const timer = setTimeout(() => setMountedCount(mountedCount + BATCH_SIZE), BATCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [itemCount, mountedCount]);

  return mountedCount;
}
