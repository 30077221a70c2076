import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { READER_STRINGS } from '@/constants/strings/reader';
import { HIGHLIGHT_COLOR_NAMES, THEMES } from '@/constants/themes';
import { HIGHLIGHT_COLOURS, type HighlightColour } from '@/types/annotations';

// The swatches use the most saturated variant of each colour in every theme.
const SWATCH_COLORS = THEMES.highContrast.colors;

/** Keeps the label and the swatches in one row on a 360 dp screen. */
const MAX_LABEL_SCALE = 1.2;

interface ColourPickerProps {
  /** Undefined when the selection is not a highlight. */
  selectedColour?: HighlightColour;
  onSelect: (colour: HighlightColour) => void;
  onRemove: () => void;
}

export function ColourPicker({
  selectedColour,
  onSelect,
  onRemove,
}: ColourPickerProps): ReactElement {
  return (
    <View style={styles.row}>
      {selectedColour ? (
        <Chip
          icon="trash-outline"
          label={COMMON_STRINGS.delete}
          accessibilityLabel={READER_STRINGS.removeHighlight}
          onPress={onRemove}
        />
      ) : (
        <AppText weight="semibold" maxScale={MAX_LABEL_SCALE}>
          {READER_STRINGS.highlight}
        </AppText>
      )}
      <View role="radiogroup" aria-label={READER_STRINGS.highlight} style={styles.swatches}>
        {HIGHLIGHT_COLOURS.map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            aria-label={READER_STRINGS.colourNames[colour]}
            aria-checked={colour === selectedColour}
            onPress={() => onSelect(colour)}
            style={styles.target}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: SWATCH_COLORS[HIGHLIGHT_COLOR_NAMES[colour]] },
              ]}
            >
              {colour === selectedColour && <Icon name="checkmark" color="onAccent" />}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
  swatches: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', maxWidth: 232 },
  target: { padding: 2 },
  swatch: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
