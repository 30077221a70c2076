import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientPanel } from '@/components/GradientPanel';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

/** The green panel that opens the Backup screen and the restore summary. */
export function BackupPanel({
  icon,
  children,
}: PropsWithChildren<{ icon: IconName }>): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <GradientPanel style={styles.panel}>
      {!isLargeText && <IconTile name={icon} tone="header" size={52} />}
      <View style={styles.text}>{children}</View>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.feature,
  },
  text: { flex: 1 },
});
