import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { NoVoiceDialog } from '@/components/NoVoiceDialog';
import { LISTEN_STRINGS } from '@/constants/strings/speech';

/** Android also lists voices that are not downloaded, and those fail when the phone is offline. */
export function VoiceHelpButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="outline" label={LISTEN_STRINGS.voiceHelp} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <NoVoiceDialog title={LISTEN_STRINGS.voiceHelp} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
