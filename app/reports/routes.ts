import { ReportsScreen } from '@/app/reports/ReportsScreen';
import type { RouteDefinition } from '@/types/navigation';

export const REPORT_ROUTES: RouteDefinition[] = [{ name: 'Reports', component: ReportsScreen }];
