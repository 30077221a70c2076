import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { IconTile } from '@/components/IconTile';
import { RADII, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { NO_VOICE_STRINGS } from '@/constants/strings/speech';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useToast } from '@/context/ToastContext';

interface NoVoiceDialogProps {
  title?: string;
  onClose: () => void;
}

/** Explains how to install a Tamil voice. Only Android lets an app open the speech settings. */
export function NoVoiceDialog({
  title = NO_VOICE_STRINGS.title,
  onClose,
}: NoVoiceDialogProps): ReactElement {
  const { speech } = useServices();
  const { colors, outline, isLargeText } = useTheme();
  const { showToast } = useToast();

  function openSettings(): void {
    speech
      .openSettings()
      .then(onClose, () =>
        showToast({ message: NO_VOICE_STRINGS.openSettingsFailed, isError: true }),
      );
  }

  const isIos = Platform.OS === 'ios';
  const steps = isIos ? NO_VOICE_STRINGS.iosSteps : NO_VOICE_STRINGS.androidSteps;
  return (
    <Dialog
      illustration={isLargeText ? undefined : <IconTile name="volume-mute-outline" size={64} />}
      title={title}
      message={NO_VOICE_STRINGS.message}
      confirmButton={
        isIos ? undefined : { label: NO_VOICE_STRINGS.openSettings, onPress: openSettings }
      }
      cancelLabel={COMMON_STRINGS.close}
      onCancel={onClose}
    >
      <View style={[styles.steps, outline, { backgroundColor: colors.surfaceVariant }]}>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <AppText weight="bold" color="primary" maxScale={MAX_BAR_TEXT_SCALE}>
              {index + 1}.
            </AppText>
            <AppText maxScale={MAX_BAR_TEXT_SCALE} style={styles.stepText}>
              {step}
            </AppText>
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.sm, marginTop: SPACING.xs, padding: SPACING.md, borderRadius: RADII.card },
  step: { flexDirection: 'row', gap: SPACING.sm },
  stepText: { flex: 1 },
});
