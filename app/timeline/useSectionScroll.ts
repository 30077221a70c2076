import { type ComponentPropsWithRef, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { sum } from '@/utils/number';
import { scrollAfterLayout } from '@/utils/scrollAfterLayout';

/** A section becomes active when its top is within this many dp of the viewport's top. */
const ACTIVATION_MARGIN = 32;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface SectionScroll {
  /** The section at the top of the viewport, or the target of a jump that is under way. */
  activeIndex: number;
  jumpToSection: (index: number) => void;
  setSectionHeight: (index: number, height: number) => void;
  scrollViewProps: ComponentPropsWithRef<typeof ScrollView>;
}

/** Tracks the sections of a scroll view, which must start at offset 0 and have no gap between them. */
export function useSectionScroll(): SectionScroll {
  const { isMotionReduced } = useTheme();
  const [activeIndex, setActiveIndex] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const heightsRef = useRef<number[]>([]);
  const jumpTargetRef = useRef<number | null>(null);

  function getSectionOffset(index: number): number {
    return sum(heightsRef.current.slice(0, index));
  }

  function setSectionHeight(index: number, height: number): void {
    const isNewSection = heightsRef.current[index] === undefined;
    heightsRef.current[index] = height;
    // A jump stops short while the sections around its target are not mounted.
    if (isNewSection && jumpTargetRef.current !== null) {
      const y = getSectionOffset(jumpTargetRef.current);
      scrollAfterLayout(scrollRef, { y, animated: !isMotionReduced });
    }
  }

  function jumpToSection(index: number): void {
    if (index !== activeIndex) jumpTargetRef.current = index;
    setActiveIndex(index);
    scrollRef.current?.scrollTo({ y: getSectionOffset(index), animated: !isMotionReduced });
  }

  function endJump(): void {
    jumpTargetRef.current = null;
  }

  function trackScroll(scrollOffset: number): void {
    const lastPassedIndex = heightsRef.current.findLastIndex(
      (_height, index) => getSectionOffset(index) <= scrollOffset + ACTIVATION_MARGIN,
    );
    // Overscroll on iOS gives a negative scrollOffset, which precedes every section.
    const topIndex = Math.max(lastPassedIndex, 0);
    if (topIndex === jumpTargetRef.current) endJump();
    if (jumpTargetRef.current === null) setActiveIndex(topIndex);
  }

  return {
    activeIndex,
    jumpToSection,
    setSectionHeight,
    scrollViewProps: {
      ref: scrollRef,
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll: (event) => trackScroll(event.nativeEvent.contentOffset.y),
      onScrollBeginDrag: endJump,
    },
  };
}
