import type { ReactElement } from 'react';

import { CardForm } from '@/app/cards/CardForm';
import { PendingScreen } from '@/components/PendingScreen';
import { CARD_STRINGS } from '@/constants/strings/cards';
import { buildSelectionDraft } from '@/domain/cardDrafts';
import { useStudyCard } from '@/hooks/useStudyCards';
import type { RouteProps } from '@/types/navigation';
import type { CardDraft } from '@/types/studyCards';

const EMPTY_DRAFT: CardDraft = { front: '', back: '', articleId: null };

export function CardEditorScreen({ route: { params } }: RouteProps<'CardEditor'>): ReactElement {
  if (!params) return <CardForm initialDraft={EMPTY_DRAFT} />;
  if ('cardId' in params) return <StoredCardEditor cardId={params.cardId} />;
  return <CardForm initialDraft={buildSelectionDraft(params)} />;
}

function StoredCardEditor({ cardId }: { cardId: string }): ReactElement {
  const card = useStudyCard(cardId);
  if (card === undefined) {
    return <PendingScreen isModal title={CARD_STRINGS.editCard} />;
  }
  return <CardForm cardId={cardId} initialDraft={card ?? EMPTY_DRAFT} />;
}
