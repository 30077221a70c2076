import type { RouteDefinition } from '@/types/navigation';

export const QUOTE_ROUTES: RouteDefinition[] = [];
