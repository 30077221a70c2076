import { TimelineScreen } from '@/app/timeline/TimelineScreen';
import type { RouteDefinition } from '@/types/navigation';

export const TIMELINE_ROUTES: RouteDefinition[] = [{ name: 'Timeline', component: TimelineScreen }];
