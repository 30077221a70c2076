import { ta } from 'date-fns/locale/ta';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { DATE_RANGE_STRINGS } from '@/constants/strings/reports';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/utils/date';

const WEEKDAY_INITIALS = ([0, 1, 2, 3, 4, 5, 6] as const).map((weekday) =>
  ta.localize.day(weekday, { width: 'narrow' }),
);

/** The props that `Calendar` passes to its `customHeader`. `month` is an XDate. */
interface CalendarHeaderProps {
  month: { toString: (pattern: string) => string };
  addMonth: (monthCount: number) => void;
}

/** Replaces the library's header, whose accessibility actions are labelled in English. */
export function CalendarHeader({ month, addMonth }: CalendarHeaderProps): ReactElement {
  const today = useToday();
  const monthKey = month.toString('yyyy-MM');
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={DATE_RANGE_STRINGS.previousMonth}
          color="primary"
          onPress={() => addMonth(-1)}
        />
        <AppText
          role="heading"
          variant="label"
          align="center"
          maxScale={MAX_BAR_TEXT_SCALE}
          style={styles.fill}
        >
          {formatDate(monthKey, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={DATE_RANGE_STRINGS.nextMonth}
          color="primary"
          disabled={today.startsWith(monthKey)}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_INITIALS.map((initial) => (
          <AppText
            key={initial}
            variant="caption"
            color="textSecondary"
            align="center"
            maxScale={MAX_BAR_TEXT_SCALE}
            style={styles.fill}
          >
            {initial}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
