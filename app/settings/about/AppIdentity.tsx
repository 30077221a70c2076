import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientPanel } from '@/components/GradientPanel';
import { RADII, SPACING } from '@/constants/layout';
import { ABOUT_STRINGS } from '@/constants/strings/about';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SUBJECT } from '@/content/subject';
import { useTheme } from '@/context/ThemeContext';

export function AppIdentity(): ReactElement {
  const { colors, isLargeText } = useTheme();
  const version = Constants.expoConfig?.version;
  return (
    <GradientPanel style={[styles.panel, !isLargeText && styles.horizontal]}>
      <Image
        aria-hidden
        source={require('@/assets/icon.png')}
        style={[styles.icon, { borderColor: colors.progress }]}
      />
      <View style={!isLargeText && styles.text}>
        <AppText variant="title" color="onHeader">
          {COMMON_STRINGS.appName}
        </AppText>
        <AppText color="onHeaderSecondary">{SUBJECT.taglineTa}</AppText>
        {version !== undefined && (
          <AppText weight="semibold" color="onHeader">
            {ABOUT_STRINGS.formatVersion(version)}
          </AppText>
        )}
      </View>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADII.feature },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  icon: { width: 72, height: 72, borderWidth: 1.5, borderRadius: RADII.card },
  text: { flex: 1 },
});
