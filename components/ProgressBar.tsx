import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { clamp } from '@/utils/number';

interface ProgressBarProps {
  percent: number;
  /** The value in words or figures, shown after the bar. Screen readers get only this. */
  label: string;
}

export function ProgressBar({ percent, label }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.track, { backgroundColor: colors.progressTrack }]}>
        <View
          style={[
            styles.fill,
            { width: `${clamp(percent, 0, 100)}%`, backgroundColor: colors.progress },
          ]}
        />
      </View>
      <AppText color="textSecondary" align="right" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: SPACING.sm },
  track: { flex: 1, height: 6, borderRadius: RADII.pill },
  fill: { height: '100%', borderRadius: RADII.pill },
  label: { minWidth: 34 },
});
