import { useEffect, useEffectEvent } from 'react';

import { TOAST_DURATION_MS, useToast, useVisibleToast } from '@/context/ToastContext';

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
    const deadline = performance.now() + TOAST_DURATION_MS;
    return () => {
      if (toast.action && performance.now() < deadline) showToast(toast);
    };
  }, [isSuspended, showToast, dismissToast]);
}
