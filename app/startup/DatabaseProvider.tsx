import type { PropsWithChildren, ReactElement } from 'react';

import { ErrorScreen } from '@/app/startup/ErrorScreen';
import { DatabaseContext } from '@/context/DatabaseContext';
import { useDatabaseStartup } from '@/hooks/useDatabaseStartup';

export function DatabaseProvider({ children }: PropsWithChildren): ReactElement | null {
  const { result, isOpening, retry } = useDatabaseStartup();
  if (!result) return null;
  if (!result.ok) {
    return <ErrorScreen errorCode={result.errorCode} isRetrying={isOpening} onRetry={retry} />;
  }
  return <DatabaseContext value={result.database}>{children}</DatabaseContext>;
}
