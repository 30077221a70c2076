import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

interface StatementProps {
  icon: IconName;
  title: string;
  text: string;
}

export function Statement({ icon, title, text }: StatementProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View accessible accessibilityLanguage="ta" style={styles.row}>
      {!isLargeText && <Icon name={icon} color="primary" />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
