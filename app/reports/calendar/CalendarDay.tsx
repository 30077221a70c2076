import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/layout';
import { DATE_RANGE_STRINGS } from '@/constants/strings/reports';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { formatDate } from '@/utils/date';

const DISC_SIZE = 42;

interface CalendarDayProps extends Pick<CalendarProps, 'state' | 'marking' | 'onPress'> {
  date?: DateData;
}

/** A day cell. The ends of the range are filled discs, joined by a band across the days between. */
export function CalendarDay({
  date,
  state,
  marking = {},
  onPress,
}: CalendarDayProps): ReactElement | null {
  const { colors, outline } = useTheme();
  if (!date) return null;

  const { selected: isInRange, startingDay: isFirstDate, endingDay: isLastDate } = marking;
  const isEndpoint = isFirstDate || isLastDate;
  const labelParts = [
    formatDate(date.dateString, 'MMMM d, yyyy, EEEE'),
    state === 'today' && DATE_RANGE_STRINGS.today,
    isInRange && DATE_RANGE_STRINGS.selected,
  ];
  const bandStyle = {
    left: isFirstDate ? '50%' : 0,
    right: isLastDate ? '50%' : 0,
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
    borderTopWidth: outline.borderWidth,
    borderBottomWidth: outline.borderWidth,
  } as const;

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[styles.cell, state === 'disabled' && styles.disabled]}
    >
      {isInRange && <View style={[styles.band, bandStyle]} />}
      <View
        style={[
          styles.disc,
          state === 'today' && { borderColor: colors.primary },
          isEndpoint && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          variant="heading"
          weight={isInRange ? 'bold' : 'regular'}
          color={isEndpoint ? 'onPrimary' : 'text'}
          maxScale={MAX_BAR_TEXT_SCALE}
        >
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven 48 dp columns do not fit a 320 dp screen, so the width follows the column.
  cell: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', minWidth: 0 },
  disabled: { opacity: 0.35 },
  band: { position: 'absolute', height: DISC_SIZE },
  disc: {
    minWidth: DISC_SIZE,
    minHeight: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
});
