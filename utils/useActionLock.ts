import { useCallback, useRef } from 'react';

/** Android's double-tap timeout. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

type ActionRunner = (action: () => void | Promise<void>) => Promise<void>;

/**
 * Returns a function that runs an action unless another is running, or ended less than
 * `releaseDelayMs` ago. Disabling a button is not enough: a second tap can precede the render.
 */
export function useActionLock(releaseDelayMs = 0): ActionRunner {
  const isLockedRef = useRef(false);
  return useCallback(
    async (action) => {
      function releaseLock(): void {
        isLockedRef.current = false;
      }

      if (isLockedRef.current) return;
      isLockedRef.current = true;
      try {
        await action();
      } finally {
        if (releaseDelayMs > 0) setTimeout(releaseLock, releaseDelayMs);
        else releaseLock();
      }
    },
    [releaseDelayMs],
  );
}
