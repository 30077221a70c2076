import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuSheet } from '@/app/navigation/MenuSheet';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { CONTENT_COLUMN, SHADOWS, SPACING } from '@/constants/layout';
import { FEATURE_NAMES } from '@/constants/strings/common';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

/** How far the menu button rises above the bar. The container includes it, so it is tappable. */
const RAISED_HEIGHT = 16;
const MENU_BUTTON_SIZE = 60;

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const activeTab = state.routeNames[state.index];

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]} />
      <View role="tablist" style={styles.tabList}>
        <TabButton
          icon="home"
          label={FEATURE_NAMES.home}
          isSelected={activeTab === 'Home'}
          onPress={() => navigation.navigate('Home')}
        />
        <TabButton
          icon="library"
          label={FEATURE_NAMES.library}
          isSelected={activeTab === 'Library'}
          onPress={() => navigation.navigate('Library')}
        />
      </View>
      <IconButton
        icon="apps"
        color="onPrimary"
        label={FEATURE_NAMES.menu}
        onPress={() => setIsMenuOpen(true)}
        style={[styles.menuButton, { backgroundColor: colors.primary }]}
      />
      {isMenuOpen && <MenuSheet onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

interface TabButtonProps {
  icon: 'home' | 'library';
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ icon, label, isSelected, onPress }: TabButtonProps): ReactElement {
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
      <AppText
        variant="caption"
        weight={isSelected ? 'bold' : 'semibold'}
        color={color}
        maxScale={MAX_BAR_TEXT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -RAISED_HEIGHT, paddingTop: RAISED_HEIGHT, pointerEvents: 'box-none' },
  bar: {
    position: 'absolute',
    top: RAISED_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
  },
  tabList: { ...CONTENT_COLUMN, flexDirection: 'row', gap: MENU_BUTTON_SIZE },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACING.sm + 2, paddingBottom: SPACING.xs },
  menuButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: MENU_BUTTON_SIZE,
    height: MENU_BUTTON_SIZE,
    boxShadow: SHADOWS.floating,
  },
});
