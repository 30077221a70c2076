import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlipCard } from '@/app/cards/FlipCard';
import { GRADE_BUTTON_HEIGHT, GradeButtons } from '@/app/cards/GradeButtons';
import { ReviewSummary } from '@/app/cards/ReviewSummary';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PendingScreen } from '@/components/PendingScreen';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { SPACING } from '@/constants/layout';
import { CARD_STRINGS } from '@/constants/strings/cards';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useCardReview } from '@/hooks/useCardReview';
import { useReviewQueue } from '@/hooks/useStudyCards';
import type { StudyCard } from '@/types/studyCards';
import { DOUBLE_TAP_TIMEOUT_MS, useActionLock } from '@/utils/useActionLock';

export function CardReviewScreen(): ReactElement {
  const queue = useReviewQueue();
  if (queue) return <ReviewSession queue={queue} />;
  return <PendingScreen isModal />;
}

function ReviewSession({ queue }: { queue: readonly StudyCard[] }): ReactElement {
  const navigation = useNavigation();
  const review = useCardReview(queue);
  // An action replaces the control under the finger, which a double tap would then press.
  const runAction = useActionLock(DOUBLE_TAP_TIMEOUT_MS);
  const { currentCard, gradedCards, isRevealed } = review;
  const cardNumber = Math.min(gradedCards.length + 1, queue.length);

  function renderFooter(): ReactElement {
    if (!currentCard) {
      return <Button label={COMMON_STRINGS.done} onPress={() => runAction(navigation.goBack)} />;
    }
    if (!isRevealed) {
      return (
        <Button
          label={CARD_STRINGS.showAnswer}
          onPress={() => runAction(review.flipCard)}
          style={styles.revealButton}
        />
      );
    }
    return (
      <GradeButtons
        box={currentCard.box}
        pendingGrade={review.pendingGrade}
        onGrade={(grade) => runAction(() => review.submitGrade(grade))}
      />
    );
  }

  const headerActions = (
    <>
      <View style={styles.progress}>
        <ProgressBar
          percent={currentCard ? (100 * gradedCards.length) / queue.length : 100}
          label={`${cardNumber} / ${queue.length}`}
        />
      </View>
      <IconButton
        icon="arrow-undo-outline"
        label={CARD_STRINGS.undoGrade}
        disabled={gradedCards.length === 0}
        onPress={() => runAction(review.undoLastGrade)}
      />
    </>
  );

  return (
    <Screen isModal headerActions={headerActions} footer={renderFooter()}>
      {currentCard ? (
        <FlipCard
          card={currentCard}
          isRevealed={isRevealed}
          remainingCount={queue.length - cardNumber}
          onFlip={() => runAction(review.flipCard)}
          onOpenArticle={(articleId) =>
            runAction(() => navigation.navigate('Reader', { articleId }))
          }
        />
      ) : (
        <ReviewSummary gradedCards={gradedCards} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, paddingHorizontal: SPACING.sm },
  revealButton: { minHeight: GRADE_BUTTON_HEIGHT },
});
