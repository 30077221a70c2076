import { useSyncExternalStore } from 'react';

import type { ArticleViewport, ViewportState } from '@/app/reader/ArticleViewport';

/** Subscribes to one field, so that the caller renders only when that field changes. */
export function useViewportState<Field extends keyof ViewportState>(
  viewport: ArticleViewport,
  field: Field,
): ViewportState[Field] {
  return useSyncExternalStore(viewport.subscribe, () => viewport.getState()[field]);
}
