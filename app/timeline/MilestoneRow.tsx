import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Collapsible } from '@/app/timeline/Collapsible';
import { MilestoneDetails } from '@/app/timeline/MilestoneDetails';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { Milestone } from '@/types/content';

/** The width in dp of the year column at 100 % text. */
const YEAR_WIDTH = 46;
/** The height in dp of a one-line card, on whose centre the year and the dot are aligned. */
const HEADER_HEIGHT = 52;
const DOT_SIZE = 12;
const ROW_PADDING = 6;

interface MilestoneRowProps {
  milestone: Milestone;
  isFirst: boolean;
  isLast: boolean;
}

/** With large text, the card takes the whole width and holds the year. */
export const MilestoneRow = memo(function MilestoneRow({
  milestone,
  isFirst,
  isLast,
}: MilestoneRowProps): ReactElement {
  const { colors, isLargeText, textScale } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const lineColor = { backgroundColor: colors.selection };
  const dotColor = { backgroundColor: isExpanded ? colors.accent : colors.progress };
  const year = (
    <AppText variant="heading" color="primary">
      {milestone.year}
    </AppText>
  );
  const caption = (
    <FittedText variant="label" weight="semibold" isInCard>
      {milestone.captionTa}
    </FittedText>
  );

  return (
    <View style={styles.row}>
      {!isLargeText && (
        <View aria-hidden style={styles.row}>
          <View style={[styles.year, { minWidth: YEAR_WIDTH * textScale }]}>{year}</View>
          <View style={styles.axis}>
            <View style={[styles.upperLine, !isFirst && lineColor]} />
            <View style={[styles.dot, dotColor]} />
            <View style={[styles.lowerLine, !isLast && lineColor]} />
          </View>
        </View>
      )}
      {isLargeText && !isFirst && <View style={[styles.connector, lineColor]} />}
      <Card style={styles.card}>
        <Touchable
          aria-label={`${milestone.year}, ${milestone.captionTa}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          <View style={styles.titleRow}>
            <View style={styles.fill}>{isLargeText ? year : caption}</View>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={20}
              color="textSecondary"
            />
          </View>
          {isLargeText && caption}
        </Touchable>
        <Collapsible isExpanded={isExpanded}>
          <MilestoneDetails milestone={milestone} />
        </Collapsible>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  year: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: HEADER_HEIGHT,
    marginTop: ROW_PADDING,
  },
  axis: { alignItems: 'center', gap: SPACING.xs, marginLeft: SPACING.xs, marginRight: SPACING.md },
  upperLine: { width: 2, height: ROW_PADDING + (HEADER_HEIGHT - DOT_SIZE) / 2 - SPACING.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.pill },
  lowerLine: { width: 2, flex: 1 },
  connector: {
    position: 'absolute',
    top: -ROW_PADDING,
    left: SPACING.xxl,
    width: 2,
    height: 2 * ROW_PADDING,
  },
  card: { flex: 1, padding: 0, marginVertical: ROW_PADDING },
  header: {
    justifyContent: 'center',
    minHeight: HEADER_HEIGHT,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
});
