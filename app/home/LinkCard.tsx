import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

interface LinkCardProps {
  illustration: ReactElement;
  overline: string;
  title: string;
  onPress: () => void;
}

export function LinkCard({ illustration, overline, title, onPress }: LinkCardProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Card
      aria-label={`${overline}, ${title}`}
      onPress={onPress}
      style={[styles.card, !isLargeText && styles.horizontal]}
    >
      {illustration}
      <View style={!isLargeText && styles.text}>
        <AppText variant="caption" color="textSecondary">
          {overline}
        </AppText>
        <AppText variant="label">{title}</AppText>
      </View>
      {!isLargeText && <Icon name="chevron-forward" size={20} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
