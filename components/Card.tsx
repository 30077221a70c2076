import type { PropsWithChildren, ReactElement } from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { Touchable } from '@/components/Touchable';
import { RADII, SHADOWS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

interface CardProps extends AccessibilityProps {
  /** Makes the whole card one button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, ...viewProps }: PropsWithChildren<CardProps>): ReactElement {
  const { colors, outline } = useTheme();
  const cardStyle = [styles.card, outline, { backgroundColor: colors.surface }, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADII.card, boxShadow: SHADOWS.card },
});
