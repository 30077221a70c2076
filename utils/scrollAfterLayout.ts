import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

/**
 * Scrolls in the next frame, for use in `onLayout`. Android runs a scroll command before it mounts
 * the same frame's layout, and would clamp `y` to the previous content height.
 */
export function scrollAfterLayout(
  scrollRef: RefObject<ScrollView | null>,
  options: { y: number; animated: boolean },
): void {
  requestAnimationFrame(() => scrollRef.current?.scrollTo(options));
}
