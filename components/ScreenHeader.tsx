import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { FocusedStatusBar } from '@/components/FocusedStatusBar';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

export interface ScreenHeaderProps {
  title?: string;
  /** Shows a close icon instead of the back arrow. */
  isModal?: boolean;
}

/** The header of a pushed screen. `children` follow the title, or fill the row without one. */
export function ScreenHeader({
  title,
  isModal = false,
  children,
}: PropsWithChildren<ScreenHeaderProps>): ReactElement {
  const navigation = useNavigation();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.surface }}>
      <FocusedStatusBar hasDarkBackground={isDark} />
      <View style={[styles.row, { borderBottomColor: colors.border }]}>
        <IconButton
          icon={isModal ? 'close' : 'arrow-back'}
          label={isModal ? COMMON_STRINGS.close : COMMON_STRINGS.back}
          onPress={navigation.goBack}
        />
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            maxScale={MAX_BAR_TEXT_SCALE}
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </AppText>
        )}
        <View style={[styles.actions, title === undefined && styles.fill]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
  },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
