import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

const DOT_SPACING = 16;
const DOT_COLUMN_COUNT = 11;
const MAX_DOT_OPACITY = 0.16;
/** Exceeds any panel. react-native-svg resolves a percentage once, and not again after a resize. */
const DOT_COLUMN_HEIGHT = 2000;

/** The emerald gradient with a kolam dot grid that fades in towards the right edge. */
export function GradientPanel({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const { colors, outline } = useTheme();
  return (
    <View style={[styles.panel, outline, { backgroundColor: colors.headerEnd }, style]}>
      <LinearGradient
        aria-hidden
        colors={[colors.headerStart, colors.headerEnd]}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      >
        <Svg width={DOT_COLUMN_COUNT * DOT_SPACING} height="100%">
          {Array.from({ length: DOT_COLUMN_COUNT }, (_, index) => (
            <Line
              key={index}
              x1={(index + 0.5) * DOT_SPACING}
              x2={(index + 0.5) * DOT_SPACING}
              y1={DOT_SPACING / 2}
              y2={DOT_COLUMN_HEIGHT}
              stroke={colors.headerPattern}
              strokeOpacity={(MAX_DOT_OPACITY * (index + 1)) / DOT_COLUMN_COUNT}
              strokeWidth={3.5}
              strokeLinecap="round"
              strokeDasharray={[0.1, DOT_SPACING]}
            />
          ))}
        </Svg>
      </LinearGradient>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  gradient: { alignItems: 'flex-end', pointerEvents: 'none' },
});
