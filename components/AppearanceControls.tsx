import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FontSizeSlider } from '@/components/FontSizeSlider';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { RADII, SPACING } from '@/constants/layout';
import { APPEARANCE_STRINGS } from '@/constants/strings/appearance';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import {
  type AppearanceSettings,
  MAX_FONT_SCALE,
  MIN_FONT_SCALE,
  THEME_PREFERENCES,
} from '@/types/settings';

const FONT_SCALE_STEP = 10;
const THEME_OPTIONS = THEME_PREFERENCES.map((value) => ({
  value,
  label: APPEARANCE_STRINGS.themeNames[value],
}));

interface AppearanceControlsProps {
  settings: AppearanceSettings;
  onChange: (changes: Partial<AppearanceSettings>) => void;
}

/** Font size with a live sample, theme and contrast, as the Reader and Settings both show them. */
export function AppearanceControls({ settings, onChange }: AppearanceControlsProps): ReactElement {
  const { colors } = useTheme();
  // Only the sample follows a drag: resizing the whole screen would move the slider being held.
  const [draggedScale, setDraggedScale] = useState<number | null>(null);
  const previewScale = draggedScale ?? settings.fontScale;

  return (
    <View style={styles.container}>
      <View>
        <View style={styles.labelRow}>
          <AppText variant="label" weight="regular" style={styles.label}>
            {APPEARANCE_STRINGS.fontSize}
          </AppText>
          <AppText variant="label" color="primary">
            {COMMON_STRINGS.formatPercent(previewScale)}
          </AppText>
        </View>
        <FontSizeSlider
          value={settings.fontScale}
          minimum={MIN_FONT_SCALE}
          maximum={MAX_FONT_SCALE}
          step={FONT_SCALE_STEP}
          onDrag={setDraggedScale}
          onChange={(fontScale) => {
            onChange({ fontScale });
            setDraggedScale(null);
          }}
        />
      </View>
      <View style={[styles.sample, { borderColor: colors.border }]}>
        <ThemeProvider settings={{ ...settings, fontScale: previewScale }}>
          <AppText variant="article" align="center">
            {APPEARANCE_STRINGS.sampleText}
          </AppText>
        </ThemeProvider>
      </View>
      <SegmentedControl
        label={APPEARANCE_STRINGS.theme}
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => onChange({ theme })}
      />
      <SwitchRow
        icon="contrast"
        label={APPEARANCE_STRINGS.highContrast}
        value={settings.highContrast}
        onChange={(highContrast) => onChange({ highContrast })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  sample: {
    marginBottom: SPACING.xs,
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
