import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, RADII, SHADOWS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

/** A raised panel as the last child of a `Screen`. It extends under the bottom system bar. */
export function BottomPanel({ children }: PropsWithChildren): ReactElement {
  const { colors, outline } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const insetStyle = { marginBottom: -bottom, paddingBottom: bottom + SPACING.md };
  // In the dark theme, only a border separates the panel from the options that scroll under it.
  const borderStyle = {
    borderColor: colors.border,
    borderWidth: Math.max(outline.borderWidth, 1),
    borderBottomWidth: 0,
  };
  return (
    <View style={[styles.panel, borderStyle, insetStyle, { backgroundColor: colors.surface }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.feature,
    borderTopRightRadius: RADII.feature,
    boxShadow: SHADOWS.floating,
  },
});
