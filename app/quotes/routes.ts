import { CardStudioScreen } from '@/app/quotes/CardStudioScreen';
import { QuotesScreen } from '@/app/quotes/QuotesScreen';
import type { RouteDefinition } from '@/types/navigation';

export const QUOTE_ROUTES: RouteDefinition[] = [
  { name: 'Quotes', component: QuotesScreen },
  { name: 'CardStudio', component: CardStudioScreen },
];
