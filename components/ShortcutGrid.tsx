import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Grid, useColumnCount } from '@/components/Grid';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';

const COLUMN_COUNT = 3;
/** Fits the longest word of a label, at 100 % text. */
const MIN_TILE_WIDTH = 93;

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

/** Three columns of shortcuts, or a list where three do not fit. */
export function ShortcutGrid({ shortcuts, isRaised = false }: ShortcutGridProps): ReactElement {
  const cellLayout = { minCellWidth: MIN_TILE_WIDTH, gap: isRaised ? SPACING.md : 0 };
  const isList = useColumnCount({ ...cellLayout, maxColumns: COLUMN_COUNT }) < COLUMN_COUNT;
  const Container = isRaised ? Card : Touchable;
  return (
    <Grid {...cellLayout} maxColumns={isList ? 1 : COLUMN_COUNT}>
      {shortcuts.map(({ icon, label, onPress }) => (
        <Container
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.tile, isList && styles.horizontal]}
        >
          <IconTile name={icon} />
          <AppText
            variant="caption"
            weight="semibold"
            align={isList ? 'left' : 'center'}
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
