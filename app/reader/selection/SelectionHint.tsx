import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RADII, SPACING } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/reader';
import { useTheme } from '@/context/ThemeContext';

export function SelectionHint(): ReactElement {
  const { colors, outline } = useTheme();
  return (
    <View style={[styles.hint, outline, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="bulb-outline" size={20} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {READER_STRINGS.selectionHint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
});
