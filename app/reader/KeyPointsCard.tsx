import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/reader';
import { useTheme } from '@/context/ThemeContext';

export function KeyPointsCard({ keyPoints }: { keyPoints: readonly string[] }): ReactElement {
  const { colors, outline } = useTheme();
  return (
    <View style={[styles.card, outline, { backgroundColor: colors.primaryContainer }]}>
      <AppText role="heading" variant="heading" color="onPrimaryContainer">
        {READER_STRINGS.keyPoints}
      </AppText>
      {keyPoints.map((keyPoint, index) => (
        <View key={keyPoint} accessible style={styles.point}>
          <AppText weight="bold" color="onPrimaryContainer">{`${index + 1}.`}</AppText>
          <AppText style={styles.pointText}>{keyPoint}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.feature },
  point: { flexDirection: 'row', gap: SPACING.sm },
  pointText: { flex: 1 },
});
