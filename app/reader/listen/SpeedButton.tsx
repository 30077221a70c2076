import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { LISTEN_STRINGS } from '@/constants/strings/speech';
import { useSettings } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { getNextSpeechRate } from '@/domain/speech';
import { useUpdateSettings } from '@/hooks/useStoredSettings';

export const SPEED_BUTTON_WIDTH = 64;

/** Keeps the widest label, 1.25×, within `SPEED_BUTTON_WIDTH`. */
const MAX_LABEL_SCALE = 1.2;

export function SpeedButton(): ReactElement {
  const { colors, outline } = useTheme();
  const { ttsRate } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Touchable
      aria-label={LISTEN_STRINGS.formatSpeedLabel(ttsRate)}
      accessibilityHint={LISTEN_STRINGS.speedHint}
      onPress={() => updateSettings({ ttsRate: getNextSpeechRate(ttsRate) })}
      style={styles.target}
    >
      <View style={[styles.pill, outline, { backgroundColor: colors.surfaceVariant }]}>
        <AppText variant="heading" align="center" maxScale={MAX_LABEL_SCALE} numberOfLines={1}>
          {ttsRate}×
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: SPEED_BUTTON_WIDTH, justifyContent: 'center' },
  pill: { paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
