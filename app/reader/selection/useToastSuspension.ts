import { useEffect, useEffectEvent } from 'react';

import { useToast, useVisibleToast } from '@/context/ToastContext';

/** A suspended undo offer expires after this long, as it would have on screen. */
const SUSPENSION_TIMEOUT_MS = 5000;

/**
 * Dismisses the bottom toast when `isSuspended` becomes true, because it would cover the selection
 * panel's colours. A toast that offers undo is shown again afterwards.
 */
export function useToastSuspension(isSuspended: boolean): void {
  const { showToast, dismissToast } = useToast();
  const visibleToast = useVisibleToast();
  const getVisibleToast = useEffectEvent(() => visibleToast);

  useEffect(() => {
    const toast = getVisibleToast();
    if (!isSuspended || !toast || toast.isError) return;
    dismissToast();
    const deadline = performance.now() + SUSPENSION_TIMEOUT_MS;
    return () => {
      if (toast.action && performance.now() < deadline) showToast(toast);
    };
  }, [isSuspended, showToast, dismissToast]);
}
