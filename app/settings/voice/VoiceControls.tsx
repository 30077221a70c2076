import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SettingsGroup } from '@/app/settings/SettingsGroup';
import { formatVoiceName } from '@/app/settings/voice/formatVoiceName';
import { SamplePlayer } from '@/app/settings/voice/SamplePlayer';
import { useVoiceSample } from '@/app/settings/voice/useVoiceSample';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { VOICE_STRINGS } from '@/constants/strings/settings';
import { useSettings } from '@/context/SettingsContext';
import { SPEECH_RATES } from '@/domain/speech';
import { useUpdateSettings } from '@/hooks/useStoredSettings';
import type { TamilVoice } from '@/types/speech';

const RATE_OPTIONS = SPEECH_RATES.map((value) => ({ value, label: `${value}×` }));

interface VoiceControlsProps {
  voices: readonly TamilVoice[];
  selectedVoice: TamilVoice;
  onShowInstallSteps: () => void;
}

/** Choosing a voice or a rate stores it and plays the sample with it. */
export function VoiceControls({
  voices,
  selectedVoice,
  onShowInstallSteps,
}: VoiceControlsProps): ReactElement {
  const { ttsRate } = useSettings();
  const updateSettings = useUpdateSettings();
  const { status, playSample, stopSample } = useVoiceSample();

  function changeVoice(voice: TamilVoice): void {
    updateSettings({ ttsVoice: voice.id });
    playSample({ voice, rate: ttsRate });
  }

  function changeRate(rate: number): void {
    updateSettings({ ttsRate: rate });
    playSample({ voice: selectedVoice, rate });
  }

  return (
    <>
      <SamplePlayer
        status={status}
        onPlay={() => playSample({ voice: selectedVoice, rate: ttsRate })}
        onStop={stopSample}
        onShowInstallSteps={onShowInstallSteps}
      />
      <SettingsGroup title={VOICE_STRINGS.rateGroup}>
        <View style={styles.rates}>
          <SegmentedControl
            label={VOICE_STRINGS.rateGroup}
            options={RATE_OPTIONS}
            value={ttsRate}
            onChange={changeRate}
          />
        </View>
      </SettingsGroup>
      <SettingsGroup title={VOICE_STRINGS.voiceGroup}>
        <View role="radiogroup" aria-label={VOICE_STRINGS.voiceGroup}>
          {voices.map((voice) => (
            <ListRow
              key={voice.id}
              role="radio"
              aria-checked={voice === selectedVoice}
              icon={voice.requiresNetwork ? 'cloud-outline' : 'phone-portrait-outline'}
              label={formatVoiceName(voice, voices)}
              description={voice.requiresNetwork ? VOICE_STRINGS.requiresNetwork : undefined}
              trailing={
                voice === selectedVoice ? (
                  <Icon name="checkmark-circle" color="primary" />
                ) : (
                  <Icon name="ellipse-outline" color="controlBorder" />
                )
              }
              onPress={() => changeVoice(voice)}
            />
          ))}
        </View>
      </SettingsGroup>
    </>
  );
}

const styles = StyleSheet.create({
  rates: { paddingVertical: SPACING.md },
});
