import { AboutScreen } from '@/app/settings/about/AboutScreen';
import { LicenceScreen } from '@/app/settings/about/LicenceScreen';
import { SourcesScreen } from '@/app/settings/about/SourcesScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { VoiceSettingsScreen } from '@/app/settings/voice/VoiceSettingsScreen';
import type { RouteDefinition } from '@/types/navigation';

export const SETTINGS_ROUTES: RouteDefinition[] = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'VoiceSettings', component: VoiceSettingsScreen },
  { name: 'About', component: AboutScreen },
  { name: 'Sources', component: SourcesScreen },
  { name: 'Licence', component: LicenceScreen },
];
