import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecentDaysStrip } from '@/app/home/RecentDaysStrip';
import { AppText } from '@/components/AppText';
import { HeroHeader } from '@/components/HeroHeader';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { RADII, SPACING } from '@/constants/layout';
import { COMMON_STRINGS, FEATURE_NAMES } from '@/constants/strings/common';
import { HOME_STRINGS } from '@/constants/strings/home';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { SUBJECT } from '@/content/subject';
import { useTheme } from '@/context/ThemeContext';
import type { ReadingStreak } from '@/types/reading';

/** `streak` is omitted until the user has opened an article. */
export function HomeHeader({ streak }: { streak?: ReadingStreak }): ReactElement {
  const navigation = useNavigation();
  const { colors, outline } = useTheme();
  return (
    <HeroHeader isOverlapped>
      <View>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="title"
            color="onHeader"
            maxScale={1}
            style={styles.title}
          >
            {COMMON_STRINGS.appName}
          </AppText>
          {streak && (
            <View
              accessible
              role="img"
              aria-label={HOME_STRINGS.formatStreak(streak.dayCount)}
              style={[styles.streak, outline, { backgroundColor: colors.headerControl }]}
            >
              <Icon
                name={streak.dayCount > 0 ? 'flame' : 'flame-outline'}
                size={20}
                color="accent"
              />
              <AppText variant="label" color="onHeader" maxScale={MAX_BAR_TEXT_SCALE}>
                {streak.dayCount}
              </AppText>
            </View>
          )}
          <IconButton
            icon="settings-outline"
            color="onHeader"
            label={FEATURE_NAMES.settings}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <AppText color="onHeaderSecondary">{SUBJECT.taglineTa}</AppText>
      </View>
      {streak && <RecentDaysStrip recentDays={streak.recentDays} />}
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -SPACING.md,
  },
  title: { flexGrow: 1 },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
