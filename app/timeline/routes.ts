import type { RouteDefinition } from '@/types/navigation';

export const TIMELINE_ROUTES: RouteDefinition[] = [];
