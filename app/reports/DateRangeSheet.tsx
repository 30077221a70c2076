import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangeCalendar } from '@/app/reports/calendar/RangeCalendar';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { RADII, SPACING } from '@/constants/layout';
import { DATE_RANGE_STRINGS } from '@/constants/strings/reports';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { createDateRange } from '@/domain/dateRange';
import { playHaptic } from '@/services/haptics';
import type { DateKey } from '@/types/date';
import type { DateRange } from '@/types/report';
import { formatDate } from '@/utils/date';
import { useAnnouncement } from '@/utils/useAnnouncement';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onConfirm: (range: DateRange) => void;
  onClose: () => void;
}

/** One tap selects a single day, and the next extends it to a range in either direction. */
export function DateRangeSheet({
  initialRange,
  onConfirm,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const [range, setRange] = useState(initialRange);
  const [isExtending, setIsExtending] = useState(false);
  useAnnouncement(isExtending ? DATE_RANGE_STRINGS.secondTapHint : undefined);

  function selectDate(date: DateKey): void {
    playHaptic('selection');
    setRange(createDateRange(date, isExtending ? range.firstDate : date));
    setIsExtending(!isExtending);
  }

  return (
    <Sheet title={DATE_RANGE_STRINGS.title} onClose={onClose}>
      <View style={styles.endpoints}>
        <RangeEndpoint label={DATE_RANGE_STRINGS.firstDate} date={range.firstDate} />
        <RangeEndpoint label={DATE_RANGE_STRINGS.lastDate} date={range.lastDate} />
      </View>
      <AppText variant="caption" color="textSecondary" align="center" maxScale={MAX_BAR_TEXT_SCALE}>
        {isExtending ? DATE_RANGE_STRINGS.secondTapHint : DATE_RANGE_STRINGS.firstTapHint}
      </AppText>
      <RangeCalendar range={range} onSelectDate={selectDate} />
      <Button label={DATE_RANGE_STRINGS.confirm} onPress={() => onConfirm(range)} />
    </Sheet>
  );
}

function RangeEndpoint({ label, date }: { label: string; date: DateKey }): ReactElement {
  const { colors, outline } = useTheme();
  return (
    <View
      accessible
      accessibilityLanguage="ta"
      style={[styles.endpoint, outline, { backgroundColor: colors.surfaceVariant }]}
    >
      <AppText variant="caption" color="textSecondary" maxScale={MAX_BAR_TEXT_SCALE}>
        {label}
      </AppText>
      <AppText variant="label" maxScale={MAX_BAR_TEXT_SCALE}>
        {formatDate(date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  endpoints: { flexDirection: 'row', gap: SPACING.sm },
  endpoint: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
});
