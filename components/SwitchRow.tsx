import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

/** The window width in dp, per unit of text scale, at which a long word fits beside the switch. */
const MIN_WINDOW_WIDTH_PER_SCALE = 210;

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'description'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the indicator is drawn rather than a second, nested control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const trackColor = value ? colors.primary : colors.controlBorder;
  return (
    <ListRow
      {...rowProps}
      maxLabelScale={width / MIN_WINDOW_WIDTH_PER_SCALE}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checked, { backgroundColor: trackColor }]}>
          <View style={[styles.thumb, { backgroundColor: colors.surface }]}>
            {value && <Icon name="checkmark" size={16} color="primary" />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADII.pill },
  checked: { alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
