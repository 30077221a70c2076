import { upsertRows } from '@/database/statements';
import type { Transaction } from '@/types/database';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';

type BooleanField = 'highContrast' | 'reducedMotion' | 'analyticsOptIn';
type SettingsRow = Omit<Settings, BooleanField> & Record<BooleanField, number>;

export async function getSettings(transaction: Transaction): Promise<Settings> {
  const row = await transaction.getFirstAsync<SettingsRow>(
    `SELECT fontScale, theme, highContrast, reducedMotion, ttsRate, ttsVoice, analyticsOptIn,
       contentVersion
     FROM settings`,
    [],
  );
  if (!row) return DEFAULT_SETTINGS;
  return {
    ...row,
    highContrast: Boolean(row.highContrast),
    reducedMotion: Boolean(row.reducedMotion),
    analyticsOptIn: Boolean(row.analyticsOptIn),
  };
}

export function upsertSettings(transaction: Transaction, settings: Settings): Promise<void> {
  const row: SettingsRow = {
    ...settings,
    highContrast: Number(settings.highContrast),
    reducedMotion: Number(settings.reducedMotion),
    analyticsOptIn: Number(settings.analyticsOptIn),
  };
  return upsertRows(transaction, 'settings', [{ id: 1, ...row }]);
}
