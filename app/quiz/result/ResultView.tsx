import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconHeading } from '@/app/quiz/IconHeading';
import { MissedQuestionCard } from '@/app/quiz/result/MissedQuestionCard';
import { ResultFigures } from '@/app/quiz/result/ResultFigures';
import { ResultHeader } from '@/app/quiz/result/ResultHeader';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { HeroStatusBar } from '@/components/HeroHeader';
import { ScreenFooter } from '@/components/ScreenFooter';
import { SCREEN_CONTENT, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { QUIZ_STRINGS } from '@/constants/strings/quiz';
import { useTheme } from '@/context/ThemeContext';
import { isAnswerCorrect } from '@/domain/quiz';
import { useAddQuestionCards } from '@/hooks/useStudyCards';
import { type QuizItem, type ResultSummary, UNANSWERED } from '@/types/quiz';
import { useAnnouncement } from '@/utils/useAnnouncement';

interface ResultViewProps {
  title: string;
  summary: ResultSummary;
  /** Fewer than `summary.questionCount` when a content update has removed questions. */
  items: readonly QuizItem[];
  onDone: () => void;
}

export function ResultView({ title, summary, items, onDone }: ResultViewProps): ReactElement {
  const { isLargeText } = useTheme();
  const { mutate: addQuestionCards, isPending, isSuccess: areCardsAdded } = useAddQuestionCards();
  const { score, questionCount } = summary;
  const missedItems = items.filter((item) => !isAnswerCorrect(item));

  useAnnouncement(QUIZ_STRINGS.formatScore(score, questionCount));

  const addCardsButton = missedItems.length > 0 && !areCardsAdded && (
    <Button
      variant="outline"
      icon="albums-outline"
      label={QUIZ_STRINGS.addMissedCards}
      isBusy={isPending}
      onPress={() => addQuestionCards(missedItems.map((item) => item.question))}
    />
  );

  return (
    <>
      <HeroStatusBar />
      <ScrollView bounces={false} tabIndex={0}>
        <ResultHeader
          title={title}
          summary={summary}
          isTimedOut={items.some(({ answer }) => answer === UNANSWERED)}
        />
        <DoubleTapGuard style={SCREEN_CONTENT}>
          <ResultFigures summary={summary} />
          {isLargeText && addCardsButton}
          {score === questionCount && (
            <Card>
              <IconHeading
                icon="trophy-outline"
                tone="accent"
                title={QUIZ_STRINGS.noMissedTitle}
                titleVariant="label"
                description={QUIZ_STRINGS.noMissedMessage}
              />
            </Card>
          )}
          {missedItems.length > 0 && (
            <AppText role="heading" variant="heading" style={styles.heading}>
              {QUIZ_STRINGS.missedQuestions}
            </AppText>
          )}
          {missedItems.map((item) => (
            <MissedQuestionCard key={item.question.id} item={item} />
          ))}
        </DoubleTapGuard>
      </ScrollView>
      <DoubleTapGuard>
        <ScreenFooter>
          {!isLargeText && addCardsButton}
          <Button label={COMMON_STRINGS.done} onPress={onDone} />
        </ScreenFooter>
      </DoubleTapGuard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
});
