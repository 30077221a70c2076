import { AchievementsScreen } from '@/app/achievements/AchievementsScreen';
import type { RouteDefinition } from '@/types/navigation';

export const ACHIEVEMENT_ROUTES: RouteDefinition[] = [
  { name: 'Achievements', component: AchievementsScreen },
];
