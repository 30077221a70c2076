import { ta } from 'date-fns/locale/ta';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps, LocaleConfig } from 'react-native-calendars';

import { CalendarDay } from '@/app/reports/calendar/CalendarDay';
import { CalendarHeader } from '@/app/reports/calendar/CalendarHeader';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { listRangeDates } from '@/domain/dateRange';
import { useToday } from '@/hooks/useToday';
import type { DateKey } from '@/types/date';
import type { DateRange } from '@/types/report';

const MONTH_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const;
const MAX_WEEK_COUNT = 6;
const MAX_HEADER_HEIGHT = 78;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The library announces each month change to screen readers with these names.
LocaleConfig.locales.ta = {
  ...LocaleConfig.locales[''],
  monthNames: MONTH_INDEXES.map((index) => ta.localize.month(index, { width: 'wide' })),
};
LocaleConfig.defaultLocale = 'ta';

interface RangeCalendarProps {
  range: DateRange;
  onSelectDate: (date: DateKey) => void;
}

/** A month calendar that marks `range`, opens at its last date and offers no date after today. */
export function RangeCalendar({ range, onSelectDate }: RangeCalendarProps): ReactElement {
  const today = useToday();
  return (
    <Calendar
      current={range.lastDate}
      maxDate={today}
      markedDates={buildMarkedDates(range)}
      onDayPress={({ dateString }) => onSelectDate(dateString)}
      hideExtraDays
      customHeader={CalendarHeader}
      dayComponent={CalendarDay}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}

function buildMarkedDates(range: DateRange): CalendarProps['markedDates'] {
  return Object.fromEntries(
    listRangeDates(range).map((date) => [
      date,
      { selected: true, startingDay: date === range.firstDate, endingDay: date === range.lastDate },
    ]),
  );
}

const styles = StyleSheet.create({
  calendar: {
    // A constant height keeps the month buttons under the finger when the number of weeks changes.
    minHeight: MAX_HEADER_HEIGHT + MAX_WEEK_COUNT * MIN_TOUCH_SIZE,
    // Extends into the sheet's margins, which makes a day 48 dp wide on a 360 dp screen.
    marginHorizontal: -SPACING.sm,
    paddingLeft: 0,
    paddingRight: 0,
  },
});
