import type { RouteDefinition } from '@/types/navigation';

export const QUIZ_ROUTES: RouteDefinition[] = [];
