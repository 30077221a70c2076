import type { RouteDefinition } from '@/types/navigation';

export const SETTINGS_ROUTES: RouteDefinition[] = [];
