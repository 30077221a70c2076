import { SettingsScreen } from '@/app/settings/SettingsScreen';
import type { RouteDefinition } from '@/types/navigation';

export const SETTINGS_ROUTES: RouteDefinition[] = [{ name: 'Settings', component: SettingsScreen }];
