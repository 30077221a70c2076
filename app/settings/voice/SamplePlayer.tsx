import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SampleStatus } from '@/app/settings/voice/useVoiceSample';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { GradientPanel } from '@/components/GradientPanel';
import { IconTile } from '@/components/IconTile';
import { RADII, SPACING } from '@/constants/layout';
import { VOICE_STRINGS } from '@/constants/strings/settings';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/utils/useAnnouncement';

interface SamplePlayerProps {
  status: SampleStatus;
  onPlay: () => void;
  onStop: () => void;
  onShowInstallSteps: () => void;
}

export function SamplePlayer({
  status,
  onPlay,
  onStop,
  onShowInstallSteps,
}: SamplePlayerProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const isPlaying = status === 'playing';
  useAnnouncement(status === 'failed' ? VOICE_STRINGS.sampleFailed : undefined);
  return (
    <>
      <GradientPanel style={styles.panel}>
        <View style={styles.row}>
          {!isLargeText && (
            <IconTile name={isPlaying ? 'volume-high' : 'headset-outline'} tone="header" />
          )}
          <AppText variant="label" color="onHeader" style={styles.text}>
            {VOICE_STRINGS.sampleText}
          </AppText>
        </View>
        <Button
          variant="outline"
          icon={isPlaying ? 'stop' : 'play'}
          label={isPlaying ? VOICE_STRINGS.stopSample : VOICE_STRINGS.playSample}
          onPress={isPlaying ? onStop : onPlay}
        />
      </GradientPanel>
      {status === 'failed' && (
        <Card style={[styles.failure, { backgroundColor: colors.errorContainer }]}>
          <AppText role="alert" color="onErrorContainer">
            {VOICE_STRINGS.sampleFailed}
          </AppText>
          <Button
            variant="outline"
            icon="download-outline"
            label={VOICE_STRINGS.showInstallSteps}
            onPress={onShowInstallSteps}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.feature },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  failure: { gap: SPACING.md },
});
