import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

export interface Shortcut {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface ShortcutGridProps {
  shortcuts: readonly Shortcut[];
  /** Draws each shortcut on its own card. */
  isRaised?: boolean;
}

export function ShortcutGrid({ shortcuts, isRaised = false }: ShortcutGridProps): ReactElement {
  const { isLargeText } = useTheme();
  const Container = isRaised ? Card : Touchable;
  return (
    <Grid maxColumns={isLargeText ? 1 : 3} minCellWidth={90}>
      {shortcuts.map(({ icon, label, onPress }) => (
        <Container
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.tile, isLargeText && styles.horizontal]}
        >
          <IconTile name={icon} />
          <AppText
            variant="caption"
            weight="semibold"
            align={isLargeText ? 'left' : 'center'}
            style={styles.label}
          >
            {label}
          </AppText>
        </Container>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
  },
  horizontal: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
