import {
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useId,
  useLayoutEffect,
  useState,
} from 'react';

import { createRequiredContext } from '@/context/createRequiredContext';

type OverlayQueue = [overlayIds: string[], setOverlayIds: Dispatch<SetStateAction<string[]>>];

const [OverlayContext, useOverlayQueue] = createRequiredContext<OverlayQueue>('OverlayContext');

export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const queue = useState<string[]>([]);
  return <OverlayContext value={queue}>{children}</OverlayContext>;
}

/** Queues the calling overlay and returns whether it is first. iOS presents one modal at a time. */
export function useIsFirstOverlay(): boolean {
  const overlayId = useId();
  const [overlayIds, setOverlayIds] = useOverlayQueue();

  useLayoutEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return overlayIds[0] === overlayId;
}
