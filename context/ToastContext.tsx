import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createRequiredContext } from '@/context/createRequiredContext';

/** Also the period during which a deletion can be undone. */
export const TOAST_DURATION_MS = 5000;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastControls {
  /** Shows and announces `toast`, replacing the current one and restarting the timeout. */
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
}

const [ToastControlsContext, useToast] = createRequiredContext<ToastControls>('ToastContext');
const [VisibleToastContext, useVisibleToast] = createRequiredContext<Toast | undefined>(
  'VisibleToastContext',
);
export { useToast, useVisibleToast };

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const controls = useMemo<ToastControls>(
    () => ({ showToast: setToast, dismissToast: () => setToast(undefined) }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      toast.action ? `${toast.message}, ${toast.action.label}` : toast.message,
    );
    const timer = setTimeout(controls.dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, controls]);

  return (
    <ToastControlsContext value={controls}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ToastControlsContext>
  );
}
