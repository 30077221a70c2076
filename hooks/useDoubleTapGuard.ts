import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Wraps `action` so that the second call of a double tap is ignored. In a list, that tap would
 * otherwise reach the row that has moved up to replace a deleted one.
 */
export function useDoubleTapGuard<Input>(action: (input: Input) => void): (input: Input) => void {
  const lastCallMsRef = useRef(-Infinity);
  return useCallback(
    (input) => {
      const nowMs = performance.now();
      if (nowMs - lastCallMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
      lastCallMsRef.current = nowMs;
      action(input);
    },
    [action],
  );
}
