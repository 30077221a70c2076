import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { clamp } from '@/utils/number';

interface GridProps {
  maxColumns: number;
  /** The width in dp that a cell needs at 100 % text. Columns are dropped as the text grows. */
  minCellWidth: number;
  /** The cap on the text scale, if the cells' text has one. */
  maxScale?: number;
  gap?: number;
}

/** Returns how many columns fit across the content width at the current text scale. */
export function useColumnCount({
  maxColumns,
  minCellWidth,
  maxScale = Infinity,
  gap = SPACING.md,
}: GridProps): number {
  const { textScale } = useTheme();
  const { width } = useWindowDimensions();
  const contentWidth = Math.min(width, CONTENT_COLUMN.maxWidth) - 2 * SPACING.screen;
  const cellWidth = minCellWidth * Math.min(textScale, maxScale);
  return clamp(Math.floor((contentWidth + gap) / (cellWidth + gap)), 1, maxColumns);
}

/** Equal columns across the content width. A child with `flexGrow: 1` fills its row's height. */
export function Grid({
  gap = SPACING.md,
  children,
  ...gridProps
}: PropsWithChildren<GridProps>): ReactElement {
  const columnCount = useColumnCount({ ...gridProps, gap });
  const cells = Children.toArray(children);

  return (
    <View style={{ gap }}>
      {Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
