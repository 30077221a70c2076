import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { COUNTED_TABLES } from '@/app/backup/countedTables';
import { CountRow } from '@/app/backup/CountRow';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconCaption } from '@/components/IconCaption';
import { SPACING } from '@/constants/layout';
import { RESTORE_STRINGS } from '@/constants/strings/backup';
import { useTheme } from '@/context/ThemeContext';
import type { RowCounts } from '@/types/backup';

/** Fits the last column's title, or a mark and five digits, at 100 % text. */
const LAST_COLUMN_WIDTH = 68;

const { storedColumn, backupColumn } = RESTORE_STRINGS;

interface CountComparisonProps {
  storedCounts: RowCounts;
  backupCounts: RowCounts;
}

/** The stored counts beside a backup's, with a mark on each count that a restore would lower. */
export function CountComparison({
  storedCounts,
  backupCounts,
}: CountComparisonProps): ReactElement {
  const { isLargeText, textScale } = useTheme();
  const lastColumnStyle = { minWidth: LAST_COLUMN_WIDTH * textScale };
  const hasDecrease = COUNTED_TABLES.some(({ table }) => backupCounts[table] < storedCounts[table]);
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText role="heading" variant="label" style={styles.fill}>
            {RESTORE_STRINGS.comparisonTitle}
          </AppText>
          {!isLargeText && (
            <>
              <AppText variant="caption" color="textSecondary">
                {storedColumn}
              </AppText>
              <AppText
                variant="caption"
                color="textSecondary"
                align="right"
                style={lastColumnStyle}
              >
                {backupColumn}
              </AppText>
            </>
          )}
        </View>
        {COUNTED_TABLES.map(({ table }) => (
          <CountRow
            key={table}
            table={table}
            valueLabel={`${storedColumn} ${storedCounts[table]}, ${backupColumn} ${backupCounts[table]}`}
          >
            <CountCell columnTitle={storedColumn} count={storedCounts[table]} />
            <CountCell
              columnTitle={backupColumn}
              count={backupCounts[table]}
              isDecrease={backupCounts[table] < storedCounts[table]}
              style={lastColumnStyle}
            />
          </CountRow>
        ))}
      </Card>
      {hasDecrease && (
        <IconCaption icon="alert-circle-outline" color="error" text={RESTORE_STRINGS.fewerRows} />
      )}
    </>
  );
}

interface CountCellProps {
  columnTitle: string;
  count: number;
  isDecrease?: boolean;
  style?: ViewStyle;
}

/** With large text the table has no columns, so the cell is a line that repeats `columnTitle`. */
function CountCell({
  columnTitle,
  count,
  isDecrease = false,
  style,
}: CountCellProps): ReactElement {
  const { isLargeText, textScale } = useTheme();
  return (
    <View style={[styles.cell, style]}>
      {isLargeText && (
        <AppText variant="caption" color="textSecondary" style={styles.fill}>
          {columnTitle}
        </AppText>
      )}
      {isDecrease && <Icon name="alert-circle-outline" size={16 * textScale} color="error" />}
      <AppText variant="heading" color={isDecrease ? 'error' : 'text'}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  cell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
  fill: { flex: 1 },
});
