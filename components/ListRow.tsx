import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

export interface ListRowProps extends TouchableProps {
  icon?: IconName;
  label: string;
  description?: string;
  maxLabelScale?: number;
  /** Replaces the chevron. Pass null for a row that acts without navigating. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A row of a settings group or a menu. */
export function ListRow({
  icon,
  label,
  description,
  maxLabelScale,
  trailing = <Icon name="chevron-forward" size={20} color="textSecondary" />,
  onPress,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Touchable
      aria-label={description ? `${label}, ${description}` : label}
      onPress={() => onPress()}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {icon && !isLargeText && <Icon name={icon} color="primary" />}
      <View style={styles.text}>
        <AppText variant="label" weight="regular" maxScale={maxLabelScale}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
