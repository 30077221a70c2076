import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreRing } from '@/app/quiz/result/ScoreRing';
import { AppText } from '@/components/AppText';
import { HeroHeader } from '@/components/HeroHeader';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { getScoreRating } from '@/domain/quiz';
import type { ResultSummary } from '@/types/quiz';

interface ResultHeaderProps {
  title: string;
  summary: ResultSummary;
  isTimedOut: boolean;
}

export function ResultHeader({ title, summary, isTimedOut }: ResultHeaderProps): ReactElement {
  const { score, questionCount, bestScore } = summary;
  const rating = QUIZ_STRINGS.ratings[getScoreRating(score, questionCount)];
  return (
    <HeroHeader isOverlapped>
      <AppText variant="label" color="onHeaderSecondary" align="center">
        {title}
      </AppText>
      <View style={styles.ring}>
        <ScoreRing score={score} questionCount={questionCount} />
      </View>
      <View>
        <AppText role="heading" variant="title" color="onHeader" align="center">
          {isTimedOut ? QUIZ_STRINGS.timedOut : rating}
        </AppText>
        {score > 0 && score === bestScore && (
          <AppText color="onHeaderSecondary" align="center">
            {QUIZ_STRINGS.isBestScore}
          </AppText>
        )}
      </View>
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center' },
});
