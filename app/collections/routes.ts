import type { RouteDefinition } from '@/types/navigation';

export const COLLECTION_ROUTES: RouteDefinition[] = [];
