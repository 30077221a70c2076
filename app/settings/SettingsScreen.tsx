import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnalyticsConsent } from '@/app/settings/AnalyticsConsent';
import { SettingsGroup } from '@/app/settings/SettingsGroup';
import { CurrentVoiceRow } from '@/app/settings/voice/CurrentVoiceRow';
import { AppearanceControls } from '@/components/AppearanceControls';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SwitchRow } from '@/components/SwitchRow';
import { SPACING } from '@/constants/layout';
import { ABOUT_STRINGS } from '@/constants/strings/about';
import { APPEARANCE_STRINGS } from '@/constants/strings/appearance';
import { FEATURE_NAMES } from '@/constants/strings/common';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { useSettings } from '@/context/SettingsContext';
import { useUpdateSettings } from '@/hooks/useStoredSettings';
import type { RouteProps } from '@/types/navigation';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Screen title={FEATURE_NAMES.settings}>
      <ScreenScrollView>
        <SettingsGroup title={APPEARANCE_STRINGS.title}>
          <View style={styles.appearance}>
            <AppearanceControls settings={settings} onChange={updateSettings} />
          </View>
          <SwitchRow
            icon="pulse-outline"
            label={APPEARANCE_STRINGS.reducedMotion}
            value={settings.reducedMotion}
            onChange={(reducedMotion) => updateSettings({ reducedMotion })}
          />
        </SettingsGroup>
        <SettingsGroup title={SETTINGS_STRINGS.listeningGroup}>
          <CurrentVoiceRow onPress={() => navigation.navigate('VoiceSettings')} />
        </SettingsGroup>
        <SettingsGroup title={SETTINGS_STRINGS.dataGroup}>
          <ListRow
            icon="save-outline"
            label={SETTINGS_STRINGS.backup}
            description={SETTINGS_STRINGS.backupDescription}
            aria-label={SETTINGS_STRINGS.backup}
            accessibilityHint={SETTINGS_STRINGS.backupDescription}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="refresh-outline"
            label={SETTINGS_STRINGS.restore}
            description={SETTINGS_STRINGS.restoreDescription}
            aria-label={SETTINGS_STRINGS.restore}
            accessibilityHint={SETTINGS_STRINGS.restoreDescription}
            onPress={() => navigation.navigate('Restore')}
          />
        </SettingsGroup>
        <SettingsGroup title={SETTINGS_STRINGS.privacyGroup}>
          <AnalyticsConsent
            isOptedIn={settings.analyticsOptIn}
            onChange={(analyticsOptIn) => updateSettings({ analyticsOptIn })}
          />
        </SettingsGroup>
        <SettingsGroup title={SETTINGS_STRINGS.appGroup}>
          <ListRow
            icon="information-circle-outline"
            label={ABOUT_STRINGS.title}
            description={ABOUT_STRINGS.description}
            onPress={() => navigation.navigate('About')}
          />
        </SettingsGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  appearance: { paddingTop: SPACING.sm },
});
