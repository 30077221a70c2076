import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MilestoneRow } from '@/app/timeline/MilestoneRow';
import { useSectionScroll } from '@/app/timeline/useSectionScroll';
import { ChipGroup } from '@/components/ChipGroup';
import { CoverStack } from '@/components/CoverStack';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { COMMON_STRINGS, FEATURE_NAMES } from '@/constants/strings/common';
import { TIMELINE_STRINGS } from '@/constants/strings/timeline';
import { MILESTONES } from '@/content/milestones';
import { groupByDecade } from '@/domain/timeline';
import { useMountedCount } from '@/hooks/useMountedCount';
import { useOpenLibrary } from '@/hooks/useOpenLibrary';

const DECADES = groupByDecade(MILESTONES);
const DECADE_OPTIONS = DECADES.map(({ startYear }, index) => ({
  value: index,
  label: String(startYear),
}));

export function TimelineScreen(): ReactElement {
  const openLibrary = useOpenLibrary();
  const { activeIndex, jumpToSection, setSectionHeight, scrollViewProps } = useSectionScroll();
  const [viewportHeight, setViewportHeight] = useState(0);
  const mountedCount = useMountedCount(DECADES.length);

  return (
    <Screen title={FEATURE_NAMES.timeline}>
      <ChipGroup
        label={TIMELINE_STRINGS.decades}
        options={DECADE_OPTIONS}
        value={activeIndex}
        onChange={jumpToSection}
      />
      <ScreenScrollView
        {...scrollViewProps}
        testID="timeline"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        contentContainerStyle={styles.content}
      >
        {DECADES.slice(0, mountedCount).map(({ startYear, milestones }, index) => {
          const isLastDecade = index === DECADES.length - 1;
          return (
            <View
              key={startYear}
              testID="decade"
              onLayout={(event) => setSectionHeight(index, event.nativeEvent.layout.height)}
              // A last section that fills the viewport lets every decade scroll to the top.
              style={isLastDecade && { minHeight: viewportHeight }}
            >
              {milestones.map((milestone) => (
                <MilestoneRow
                  key={milestone.id}
                  milestone={milestone}
                  isFirst={milestone === MILESTONES[0]}
                  isLast={milestone === MILESTONES.at(-1)}
                />
              ))}
              {isLastDecade && (
                <EmptyState
                  illustration={<CoverStack />}
                  title={TIMELINE_STRINGS.endTitle}
                  message={TIMELINE_STRINGS.endMessage}
                  action={{ label: COMMON_STRINGS.goToLibrary, onPress: openLibrary }}
                />
              )}
            </View>
          );
        })}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0, paddingBottom: 0 },
});
