import type { RouteDefinition } from '@/types/navigation';

export const CARD_ROUTES: RouteDefinition[] = [];
