import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { RADII } from '@/constants/layout';
import type { ColorName } from '@/constants/themes';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, touchableProps.disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  disabled: { opacity: 0.35 },
});
