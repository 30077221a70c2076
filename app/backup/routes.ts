import type { RouteDefinition } from '@/types/navigation';

export const BACKUP_ROUTES: RouteDefinition[] = [];
