import { useRef, useState } from 'react';

import { reviewCard, undoReviewCard } from '@/database/commands/reviewCard';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useCommand } from '@/hooks/useCommand';
import { playHaptic } from '@/services/haptics';
import type { Grade, GradedCard, StudyCard } from '@/types/studyCards';

interface CardReviewState {
  /** Undefined once every card of the queue is graded. */
  currentCard: StudyCard | undefined;
  isRevealed: boolean;
  gradedCards: readonly GradedCard[];
  /** The grade that is being stored. */
  pendingGrade: Grade | undefined;
  flipCard: () => void;
  submitGrade: (grade: Grade) => Promise<void>;
  undoLastGrade: () => Promise<void>;
}

/** Steps through `queue`. A failed write is reported in a toast and leaves the state unchanged. */
export function useCardReview(queue: readonly StudyCard[]): CardReviewState {
  const analytics = useAnalytics();
  const reviewMutation = useCommand(reviewCard, {
    tables: ['studyCards', 'cardReviews', 'earnedBadges'],
  });
  const undoMutation = useCommand(undoReviewCard, { tables: ['studyCards', 'cardReviews'] });
  const [gradedCards, setGradedCards] = useState<readonly GradedCard[]>([]);
  const [isRevealed, setIsRevealed] = useState(false);
  // Undo allows the last card to be graded more than once.
  const isFinishTrackedRef = useRef(false);
  const currentCard = queue[gradedCards.length];

  async function submitGrade(grade: Grade): Promise<void> {
    if (!currentCard) return;
    const graded = await reviewMutation.mutateAsync({ card: currentCard, grade }).catch(() => null);
    if (!graded) return;
    setGradedCards([...gradedCards, graded]);
    setIsRevealed(false);

    const isFinished = currentCard === queue.at(-1);
    playHaptic(isFinished ? 'success' : 'selection');
    if (isFinished && !isFinishTrackedRef.current) {
      isFinishTrackedRef.current = true;
      analytics.track('review_finished', { cardCount: queue.length });
    }
  }

  async function undoLastGrade(): Promise<void> {
    const lastGraded = gradedCards.at(-1);
    if (!lastGraded) return;
    const isUndone = await undoMutation.mutateAsync(lastGraded).then(
      () => true,
      () => false,
    );
    if (!isUndone) return;
    setGradedCards(gradedCards.slice(0, -1));
    setIsRevealed(true);
  }

  return {
    currentCard,
    isRevealed,
    gradedCards,
    pendingGrade: reviewMutation.isPending ? reviewMutation.variables.grade : undefined,
    flipCard: () => setIsRevealed(!isRevealed),
    submitGrade,
    undoLastGrade,
  };
}
