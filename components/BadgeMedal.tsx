import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { Badge } from '@/types/content';

const GOLD_GRADIENT = ['#fde68a', '#f59e0b'] as const;

interface BadgeMedalProps {
  icon: Badge['icon'];
  size: number;
  isLocked?: boolean;
}

export function BadgeMedal({ icon, size, isLocked = false }: BadgeMedalProps): ReactElement {
  const { colors } = useTheme();
  const ringColors = isLocked
    ? { borderColor: colors.border, backgroundColor: colors.surfaceVariant }
    : { borderColor: GOLD_GRADIENT[1], backgroundColor: colors.accentContainer };
  const iconSize = Math.round(size * 0.42);
  return (
    <View style={[styles.ring, ringColors, { width: size, height: size, padding: size * 0.05 }]}>
      {isLocked ? (
        <View style={styles.disc}>
          <Icon name={`${icon}-outline`} size={iconSize} color="textSecondary" />
        </View>
      ) : (
        <LinearGradient colors={GOLD_GRADIENT} style={[styles.disc, { borderRadius: size / 2 }]}>
          <Icon name={icon} size={iconSize} color="onAccent" />
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, borderRadius: RADII.pill },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
