import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RADII } from '@/constants/layout';
import { HOME_STRINGS } from '@/constants/strings/home';
import { useTheme } from '@/context/ThemeContext';
import type { ReadingStreak } from '@/types/reading';
import { formatDate } from '@/utils/date';

/** The last seven days. A reading day is filled and ticked, and today has a ring. */
export function RecentDaysStrip({ recentDays }: Pick<ReadingStreak, 'recentDays'>): ReactElement {
  const { colors } = useTheme();
  const readingDayCount = recentDays.filter((day) => day.isReadingDay).length;
  return (
    <View
      accessible
      role="img"
      aria-label={HOME_STRINGS.formatRecentDays(readingDayCount)}
      style={styles.strip}
    >
      {recentDays.map(({ date, isReadingDay }, index) => {
        const isToday = index === recentDays.length - 1;
        const backgroundColor = isReadingDay ? colors.accent : colors.headerControl;
        return (
          <View key={date} style={[styles.ring, isToday && { borderColor: colors.onHeader }]}>
            <View style={[styles.day, { backgroundColor }]}>
              <AppText
                weight="semibold"
                color={isReadingDay ? 'onAccent' : 'onHeader'}
                maxScale={1}
              >
                {formatDate(date, 'EEEEE')}
              </AppText>
            </View>
            {isReadingDay && (
              <View style={[styles.tick, { backgroundColor: colors.onHeader }]}>
                <Icon name="checkmark" size={12} color="headerStart" />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -4 },
  ring: {
    flex: 1,
    maxWidth: 48,
    aspectRatio: 1,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  tick: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
