import type { PropsWithChildren, ReactElement } from 'react';

import { SettingsContext } from '@/context/SettingsContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { useStoredSettings } from '@/hooks/useStoredSettings';

export function SettingsProvider({ children }: PropsWithChildren): ReactElement | null {
  const settings = useStoredSettings();
  if (!settings) return null;
  return (
    <SettingsContext value={settings}>
      <ThemeProvider settings={settings}>{children}</ThemeProvider>
    </SettingsContext>
  );
}
