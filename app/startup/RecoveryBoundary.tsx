import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ErrorScreen } from '@/app/startup/ErrorScreen';

/** Replaces `children` with a recovery screen after a render error or a failed read. */
export function RecoveryBoundary({
  onGoBack,
  children,
}: PropsWithChildren<{ onGoBack?: () => void }>): ReactElement {
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary
      onReset={resetFailedQueries}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen errorCode="render-failed" onRetry={resetErrorBoundary} onGoBack={onGoBack} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
