import { useCallback, useRef } from 'react';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

type ActionRunner = (action: () => void | Promise<void>) => Promise<void>;

/**
 * Returns a function that runs an action unless another is running or has just ended. An action
 * replaces the control under the finger, so the second tap of a double tap would hit a new one.
 */
export function useActionLock(): ActionRunner {
  const isLockedRef = useRef(false);
  return useCallback(async (action) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    try {
      await action();
    } finally {
      setTimeout(() => {
        isLockedRef.current = false;
      }, DOUBLE_TAP_TIMEOUT_MS);
    }
  }, []);
}
