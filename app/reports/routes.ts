import type { RouteDefinition } from '@/types/navigation';

export const REPORT_ROUTES: RouteDefinition[] = [];
