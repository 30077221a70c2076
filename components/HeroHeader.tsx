import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/FocusedStatusBar';
import { GradientPanel } from '@/components/GradientPanel';
import { CONTENT_COLUMN, RADII, SCREEN_CONTENT, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

const OVERLAP_HEIGHT = 32;

/** The rounded green header. Put a `HeroStatusBar` above it, outside any scroll view. */
export function HeroHeader({
  isOverlapped = false,
  children,
}: PropsWithChildren<{
  /** Pulls the first card of the `SCREEN_CONTENT` that follows over the header's lower edge. */
  isOverlapped?: boolean;
}>): ReactElement {
  return (
    <GradientPanel style={[styles.panel, isOverlapped && styles.overlapped]}>
      <View style={styles.content}>{children}</View>
    </GradientPanel>
  );
}

/** Fills the status bar area with the header's colour, so that content never scrolls under it. */
export function HeroStatusBar(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ height: insets.top, backgroundColor: colors.headerStart }}>
      <FocusedStatusBar hasDarkBackground />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderWidth: 0,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  overlapped: {
    paddingBottom: OVERLAP_HEIGHT,
    marginBottom: -(OVERLAP_HEIGHT + SCREEN_CONTENT.paddingTop),
  },
  content: { ...CONTENT_COLUMN, gap: SPACING.md, padding: SPACING.screen, paddingTop: SPACING.md },
});
