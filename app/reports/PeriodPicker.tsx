import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DateRangeSheet } from '@/app/reports/DateRangeSheet';
import { formatDateRange } from '@/app/reports/formatReport';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { REPORT_STRINGS } from '@/constants/strings/reports';
import type { DateRange } from '@/types/report';

/** A number of days that ends today, or fixed dates. */
export type Period = number | DateRange;

const OPTIONS: { value: number | 'custom'; label: string }[] = [
  { value: 7, label: REPORT_STRINGS.formatPresetPeriod(7) },
  { value: 30, label: REPORT_STRINGS.formatPresetPeriod(30) },
  { value: 'custom', label: REPORT_STRINGS.customPeriod },
];

interface PeriodPickerProps {
  period: Period;
  /** The dates that `period` covers today. */
  range: DateRange;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, range, onChange }: PeriodPickerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SegmentedControl
        label={REPORT_STRINGS.period}
        options={OPTIONS}
        value={typeof period === 'number' ? period : 'custom'}
        onChange={(value) => (value === 'custom' ? setIsSheetOpen(true) : onChange(value))}
      />
      <Card style={styles.card}>
        <ListRow
          icon="calendar-outline"
          label={formatDateRange(range)}
          accessibilityHint={REPORT_STRINGS.changeDates}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={range}
          onConfirm={(customRange) => {
            onChange(customRange);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
