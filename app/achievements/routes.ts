import type { RouteDefinition } from '@/types/navigation';

export const ACHIEVEMENT_ROUTES: RouteDefinition[] = [];
