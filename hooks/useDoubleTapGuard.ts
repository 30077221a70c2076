import { useCallback } from 'react';

import { DOUBLE_TAP_TIMEOUT_MS, useActionLock } from '@/utils/useActionLock';

/**
 * Wraps `action` so that the second call of a double tap is ignored. In a list, that tap would
 * otherwise reach the row that has moved up to replace a deleted one.
 */
export function useDoubleTapGuard<Input>(action: (input: Input) => void): (input: Input) => void {
  const runLocked = useActionLock(DOUBLE_TAP_TIMEOUT_MS);
  return useCallback((input) => runLocked(() => action(input)), [runLocked, action]);
}
