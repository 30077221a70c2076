import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Figure, formatFigures } from '@/app/reports/formatReport';
import { AppText } from '@/components/AppText';
import { BadgeMedal } from '@/components/BadgeMedal';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SPACING } from '@/constants/layout';
import type { Report } from '@/types/report';
import { formatDate } from '@/utils/date';

export function ReportFigures({ report }: { report: Report }): ReactElement {
  const figures = formatFigures(report);
  return (
    <>
      <Grid maxColumns={2} minCellWidth={130}>
        <FigureCard icon="book-outline" {...figures.articles} />
        <FigureCard icon="time-outline" {...figures.minutes} />
        <FigureCard icon="help-circle-outline" {...figures.quiz} />
        <FigureCard icon="albums-outline" {...figures.reviews} />
      </Grid>
      <BadgesCard earnedBadges={report.earnedBadges} {...figures.badges} />
    </>
  );
}

function FigureCard({ icon, label, value }: Figure & { icon: IconName }): ReactElement {
  return (
    <Card
      accessible
      accessibilityLanguage="ta"
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.figureCard}
    >
      <View style={styles.row}>
        <IconTile name={icon} />
        <AppText variant="title" align="right" style={styles.value}>
          {value}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

function BadgesCard({
  label,
  value,
  earnedBadges,
}: Figure & Pick<Report, 'earnedBadges'>): ReactElement {
  return (
    <Card style={styles.badgesCard}>
      <View
        accessible
        accessibilityLanguage="ta"
        role="group"
        aria-label={`${label}: ${value}`}
        style={styles.row}
      >
        <AppText variant="label" style={styles.fill}>
          {label}
        </AppText>
        <AppText variant="title">{value}</AppText>
      </View>
      {earnedBadges.map(({ badge, date }) => (
        <View key={badge.id} accessible accessibilityLanguage="ta" style={styles.row}>
          <BadgeMedal icon={badge.icon} size={48} />
          <View style={styles.fill}>
            <AppText weight="semibold">{badge.nameTa}</AppText>
            <AppText variant="caption" color="textSecondary">
              {formatDate(date)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figureCard: { flexGrow: 1, gap: SPACING.sm },
  badgesCard: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  value: { flexGrow: 1 },
  fill: { flex: 1 },
});
