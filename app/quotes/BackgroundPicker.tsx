import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardBackdrop } from '@/app/quotes/backgrounds/CardBackdrop';
import { CARD_BACKGROUNDS } from '@/app/quotes/backgrounds/cardBackgrounds';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/layout';
import { CARD_STUDIO_STRINGS } from '@/constants/strings/quotes';
import { useTheme } from '@/context/ThemeContext';
import { playHaptic } from '@/services/haptics';

const RING_WIDTH = 2;
/** The selection ring and the equal gap inside it. */
const THUMBNAIL_INSET = 2 * RING_WIDTH;

interface BackgroundPickerProps {
  /** An index into CARD_BACKGROUNDS. */
  value: number;
  onChange: (value: number) => void;
}

export function BackgroundPicker({ value, onChange }: BackgroundPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={CARD_STUDIO_STRINGS.background} style={styles.row}>
      {CARD_BACKGROUNDS.map((background, index) => (
        <Touchable
          key={background.name}
          role="radio"
          aria-checked={index === value}
          aria-label={CARD_STUDIO_STRINGS.backgroundNames[background.name]}
          onPress={() => {
            playHaptic('selection');
            onChange(index);
          }}
          style={[styles.option, index === value && { borderColor: colors.primary }]}
        >
          <View style={[styles.thumbnail, { borderColor: colors.border }]}>
            <CardBackdrop background={background} size="100%" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the thumbnails with the margins, which also fits six 48 dp targets on a 320 dp screen.
  row: { flexDirection: 'row', marginHorizontal: -THUMBNAIL_INSET },
  option: {
    flex: 1,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADII.control,
  },
  thumbnail: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.control - THUMBNAIL_INSET,
  },
});
