import { createRequiredContext } from '@/context/createRequiredContext';
import type { Settings } from '@/types/settings';

export const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');
