import { useId } from 'react';

import { CARD_STRINGS } from '@/constants/strings/cards';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useToast } from '@/context/ToastContext';
import { addQuestionCards } from '@/database/commands/addQuestionCards';
import { deleteCard, undoDeleteCard } from '@/database/commands/deleteCard';
import { saveCard, type SaveCardInput } from '@/database/commands/saveCard';
import {
  findStudyCard,
  getCardSummary,
  listDueCards,
  listStudyCards,
} from '@/database/repositories/studyCards';
import { type CommandMutation, useCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import type { QuizQuestion } from '@/types/content';
import type { CardSummary, StudyCard } from '@/types/studyCards';

export function useCardSummary(): CardSummary | undefined {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['cardSummary', today],
    tables: ['studyCards'],
    keepsPreviousResult: true,
    read: (transaction) => getCardSummary(transaction, today),
  });
}

export function useStudyCards(searchText: string, limit: number): StudyCard[] | undefined {
  return useDatabaseQuery({
    queryKey: ['studyCards', searchText, limit],
    tables: ['studyCards'],
    keepsPreviousResult: true,
    read: (transaction) => listStudyCards(transaction, searchText, limit),
  });
}

/** Returns null for a card that no longer exists. */
export function useStudyCard(cardId: string): StudyCard | null | undefined {
  return useDatabaseQuery({
    queryKey: ['studyCard', cardId],
    tables: ['studyCards'],
    read: (transaction) => findStudyCard(transaction, cardId),
  });
}

/** Returns the cards that were due when the caller mounted. No write refreshes this snapshot. */
export function useReviewQueue(): StudyCard[] | undefined {
  const today = useToday();
  const queueId = useId();
  return useDatabaseQuery({
    queryKey: ['reviewQueue', queueId],
    tables: [],
    read: (transaction) => listDueCards(transaction, today),
  });
}

/** Adds a card for each question that has none, and reports the outcome in a toast. */
export function useAddQuestionCards(): CommandMutation<
  readonly QuizQuestion[],
  { addedCount: number }
> {
  const { showToast } = useToast();
  return useCommand(addQuestionCards, {
    tables: ['studyCards'],
    onSuccess: ({ addedCount }) =>
      showToast({
        message: addedCount > 0 ? CARD_STRINGS.formatAdded(addedCount) : CARD_STRINGS.alreadyAdded,
      }),
  });
}

export function useSaveCard(): CommandMutation<SaveCardInput> {
  const { showToast } = useToast();
  return useCommand(saveCard, {
    tables: ['studyCards'],
    onSuccess: () => showToast({ message: CARD_STRINGS.saved }),
  });
}

/** Deletes a card and offers undo in a toast. */
export function useDeleteCard(): CommandMutation<StudyCard> {
  const { showToast } = useToast();
  const undoMutation = useCommand(undoDeleteCard, { tables: ['studyCards'] });
  return useCommand(deleteCard, {
    tables: ['studyCards'],
    onSuccess: (_result, card) =>
      showToast({
        message: CARD_STRINGS.deleted,
        action: { label: COMMON_STRINGS.undo, onPress: () => undoMutation.mutate(card) },
      }),
  });
}
