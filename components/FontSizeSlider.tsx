import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { APPEARANCE_STRINGS } from '@/constants/strings/appearance';
import { useTheme } from '@/context/ThemeContext';
import { clamp } from '@/utils/number';

interface FontSizeSliderProps {
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  /** Called with each value that the thumb passes during a drag. */
  onDrag: (value: number) => void;
  /** Called when a drag ends or a step button is pressed. */
  onChange: (value: number) => void;
}

/** A slider between two step buttons, which make it usable without dragging. */
export function FontSizeSlider({
  value,
  minimum,
  maximum,
  step,
  onDrag,
  onChange,
}: FontSizeSliderProps): ReactElement {
  const { colors } = useTheme();
  const changeBy = (delta: number): void => onChange(clamp(value + delta, minimum, maximum));
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={APPEARANCE_STRINGS.decreaseFontSize}
        disabled={value <= minimum}
        onPress={() => changeBy(-step)}
        style={styles.stepButton}
      >
        <AppText weight="semibold" maxScale={1}>
          {APPEARANCE_STRINGS.sampleLetter}
        </AppText>
      </Touchable>
      {/* TalkBack moves the native slider without ending a drag, so it gets the step buttons. */}
      <View aria-hidden style={styles.track}>
        <Slider
          testID="font-size-slider"
          value={value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          tapToSeek
          onValueChange={onDrag}
          onSlidingComplete={onChange}
          minimumTrackTintColor={colors.progress}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
      <Touchable
        aria-label={APPEARANCE_STRINGS.increaseFontSize}
        disabled={value >= maximum}
        onPress={() => changeBy(step)}
        style={styles.stepButton}
      >
        <AppText variant="title" maxScale={1}>
          {APPEARANCE_STRINGS.sampleLetter}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  stepButton: { alignItems: 'center', justifyContent: 'center' },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
