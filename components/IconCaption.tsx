import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/themes';
import { useTheme } from '@/context/ThemeContext';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function IconCaption({
  icon,
  text,
  color = 'textSecondary',
}: IconCaptionProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={isLargeText ? 26 : 18} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
