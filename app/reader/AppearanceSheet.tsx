import type { ReactElement } from 'react';

import { AppearanceControls } from '@/components/AppearanceControls';
import { Sheet } from '@/components/Sheet';
import { APPEARANCE_STRINGS } from '@/constants/strings/appearance';
import { useSettings } from '@/context/SettingsContext';
import { useUpdateSettings } from '@/hooks/useStoredSettings';

export function AppearanceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Sheet title={APPEARANCE_STRINGS.title} onClose={onClose}>
      <AppearanceControls settings={settings} onChange={updateSettings} />
    </Sheet>
  );
}
