import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CardPreview } from '@/app/cards/CardPreview';
import { formatDueDate } from '@/app/cards/labels';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { GradientPanel } from '@/components/GradientPanel';
import { Grid } from '@/components/Grid';
import { IconTile } from '@/components/IconTile';
import { RADII, SCREEN_CONTENT, SPACING } from '@/constants/layout';
import { CARD_STRINGS } from '@/constants/strings/cards';
import type { ColorName } from '@/constants/themes';
import { useCardSummary } from '@/hooks/useStudyCards';
import { useToday } from '@/hooks/useToday';
import { type Grade, type GradedCard, GRADES } from '@/types/studyCards';
import { useAnnouncement } from '@/utils/useAnnouncement';

const COUNT_COLORS: Record<Grade, ColorName> = {
  again: 'error',
  hard: 'onAccentContainer',
  good: 'primary',
};

export function ReviewSummary({
  gradedCards,
}: {
  gradedCards: readonly GradedCard[];
}): ReactElement {
  const filterByGrade = (grade: Grade): GradedCard[] =>
    gradedCards.filter(({ review }) => review.grade === grade);
  const missedCards = filterByGrade('again').map(({ card }) => card);

  useAnnouncement(CARD_STRINGS.reviewFinished);

  const header = (
    <View style={styles.header}>
      <GradientPanel style={styles.panel}>
        <IconTile name="checkmark-done" tone="header" size={72} />
        <AppText
          role="heading"
          variant="title"
          color="onHeader"
          align="center"
          style={styles.title}
        >
          {CARD_STRINGS.reviewFinished}
        </AppText>
        <AppText color="onHeaderSecondary" align="center">
          {CARD_STRINGS.formatReviewedCount(gradedCards.length)}
        </AppText>
      </GradientPanel>
      <Grid maxColumns={GRADES.length} minCellWidth={80}>
        {GRADES.map((grade) => (
          <Card key={grade} accessible role="group" style={styles.gradeCount}>
            <AppText variant="title" color={COUNT_COLORS[grade]}>
              {filterByGrade(grade).length}
            </AppText>
            <AppText color="textSecondary">{CARD_STRINGS.gradeNames[grade]}</AppText>
          </Card>
        ))}
      </Grid>
      <NextReviewCard />
      {missedCards.length > 0 && (
        <AppText role="heading" variant="heading" style={styles.title}>
          {CARD_STRINGS.missedCards}
        </AppText>
      )}
    </View>
  );

  return (
    <FlatList
      // The list holds no control, so a keyboard can scroll it only by focusing it.
      tabIndex={0}
      data={missedCards}
      renderItem={({ item }) => (
        <Card>
          <CardPreview card={item} />
        </Card>
      )}
      ListHeaderComponent={header}
      contentContainerStyle={SCREEN_CONTENT}
    />
  );
}

function NextReviewCard(): ReactElement | null {
  const today = useToday();
  const summary = useCardSummary();
  // More cards are due when midnight has passed during the review.
  const nextDate = summary?.dueCount ? today : summary?.nextDueDate;
  if (!nextDate) return null;
  return (
    <Card style={styles.nextReview}>
      <IconTile name="calendar-outline" />
      <AppText variant="label" style={styles.fill}>
        {CARD_STRINGS.formatNextReview(formatDueDate(nextDate, today))}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  panel: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.feature,
  },
  title: { marginTop: SPACING.sm },
  gradeCount: { alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  nextReview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  fill: { flex: 1 },
});
