import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { IconTile } from '@/components/IconTile';
import { SPACING } from '@/constants/layout';
import { FEATURE_NAMES } from '@/constants/strings/common';
import { HOME_STRINGS } from '@/constants/strings/home';
import { QUESTION_COUNTS } from '@/domain/quiz';
import type { DailyQuizStatus } from '@/types/quiz';
import type { CardSummary } from '@/types/studyCards';

interface StudyTilesProps {
  quizStatus: DailyQuizStatus;
  cardSummary: CardSummary;
}

export function StudyTiles({ quizStatus, cardSummary }: StudyTilesProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Grid maxColumns={2} minCellWidth={130}>
      <StatusTile
        icon={<IconTile name="sunny-outline" tone="accent" />}
        title={HOME_STRINGS.dailyQuiz}
        status={formatQuizStatus(quizStatus)}
        onPress={() => navigation.navigate('QuizHub')}
      />
      <StatusTile
        icon={<IconTile name="albums-outline" />}
        title={FEATURE_NAMES.cards}
        status={formatCardStatus(cardSummary)}
        onPress={() => navigation.navigate('Cards')}
      />
    </Grid>
  );
}

function formatQuizStatus(status: DailyQuizStatus): string {
  switch (status.state) {
    case 'available':
      return HOME_STRINGS.formatQuizAvailable(QUESTION_COUNTS.daily);
    case 'in-progress':
      return HOME_STRINGS.formatQuizInProgress(status.answeredCount, QUESTION_COUNTS.daily);
    case 'completed':
      return HOME_STRINGS.formatQuizCompleted(status.score, QUESTION_COUNTS.daily);
  }
}

function formatCardStatus({ cardCount, dueCount }: CardSummary): string {
  if (cardCount === 0) return HOME_STRINGS.noCards;
  return dueCount === 0 ? HOME_STRINGS.noDueCards : HOME_STRINGS.formatDueCards(dueCount);
}

interface StatusTileProps {
  icon: ReactElement;
  title: string;
  status: string;
  onPress: () => void;
}

function StatusTile({ icon, title, status, onPress }: StatusTileProps): ReactElement {
  return (
    <Card aria-label={`${title}, ${status}`} onPress={onPress} style={styles.tile}>
      {icon}
      <AppText variant="label" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {status}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingRight: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
