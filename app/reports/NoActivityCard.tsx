import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { REPORT_STRINGS } from '@/constants/strings/reports';
import { useTheme } from '@/context/ThemeContext';
import { useOpenLibrary } from '@/hooks/useOpenLibrary';

export function NoActivityCard(): ReactElement {
  const { colors } = useTheme();
  const openLibrary = useOpenLibrary();
  return (
    <Card style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <AppText role="heading" weight="bold" color="onPrimaryContainer" align="center">
        {REPORT_STRINGS.noActivity}
      </AppText>
      <AppText variant="caption" align="center">
        {REPORT_STRINGS.noActivityHint}
      </AppText>
      <Button
        variant="text"
        icon="library-outline"
        label={COMMON_STRINGS.goToLibrary}
        onPress={openLibrary}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
