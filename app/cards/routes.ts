import { CardEditorScreen } from '@/app/cards/CardEditorScreen';
import { CardReviewScreen } from '@/app/cards/CardReviewScreen';
import { CardsScreen } from '@/app/cards/CardsScreen';
import type { RouteDefinition } from '@/types/navigation';

export const CARD_ROUTES: RouteDefinition[] = [
  { name: 'Cards', component: CardsScreen },
  { name: 'CardReview', component: CardReviewScreen, isModal: true },
  { name: 'CardEditor', component: CardEditorScreen, isModal: true },
];
