import type { RouteDefinition } from '@/types/navigation';

export const ANNOTATION_ROUTES: RouteDefinition[] = [];
