import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { TABLE_LABELS } from '@/constants/strings/backup';
import { useTheme } from '@/context/ThemeContext';
import type { BackupTableName } from '@/types/backup';

interface CountRowProps {
  table: BackupTableName;
  icon?: IconName;
  /** What a screen reader says in place of `children`. */
  valueLabel: string;
}

/** The name of a table followed by its counts, which move below the name as text grows. */
export function CountRow({
  table,
  icon,
  valueLabel,
  children,
}: PropsWithChildren<CountRowProps>): ReactElement {
  const { colors, isLargeText } = useTheme();
  const label = TABLE_LABELS[table];
  return (
    <View
      accessible
      role="group"
      accessibilityLanguage="ta"
      aria-label={`${label}: ${valueLabel}`}
      style={[styles.row, !isLargeText && styles.horizontal, { borderTopColor: colors.border }]}
    >
      {icon && !isLargeText && <Icon name={icon} size={20} color="primary" />}
      <AppText style={!isLargeText && styles.label}>{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, borderTopWidth: StyleSheet.hairlineWidth },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
