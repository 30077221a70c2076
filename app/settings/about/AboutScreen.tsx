import type { ReactElement } from 'react';

import { AppIdentity } from '@/app/settings/about/AppIdentity';
import { Statement } from '@/app/settings/about/Statement';
import { SettingsGroup } from '@/app/settings/SettingsGroup';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ABOUT_STRINGS } from '@/constants/strings/about';
import { READER_STRINGS } from '@/constants/strings/reader';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import type { RouteProps } from '@/types/navigation';

const LICENCE_ROWS = [
  { licenceId: 'font', icon: 'text-outline' },
  { licenceId: 'icons', icon: 'shapes-outline' },
] as const;

export function AboutScreen({ navigation }: RouteProps<'About'>): ReactElement {
  return (
    <Screen title={ABOUT_STRINGS.title}>
      <ScreenScrollView>
        <AppIdentity />
        <SettingsGroup title={ABOUT_STRINGS.contentGroup}>
          <Statement icon="sparkles-outline" {...ABOUT_STRINGS.authorship} />
          <Statement icon="alert-circle-outline" {...ABOUT_STRINGS.review} />
          <Statement icon="chatbox-ellipses-outline" {...ABOUT_STRINGS.paraphrases} />
          <Divider />
          <ListRow
            icon="documents-outline"
            label={READER_STRINGS.sources}
            onPress={() => navigation.navigate('Sources')}
          />
        </SettingsGroup>
        <SettingsGroup title={SETTINGS_STRINGS.privacyGroup}>
          <Statement icon="lock-closed-outline" {...ABOUT_STRINGS.localData} />
          <Statement icon="megaphone-outline" {...ABOUT_STRINGS.ads} />
          <Statement icon="stats-chart-outline" {...ABOUT_STRINGS.analytics} />
        </SettingsGroup>
        <SettingsGroup title={ABOUT_STRINGS.licenceGroup}>
          {LICENCE_ROWS.map(({ licenceId, icon }) => (
            <ListRow
              key={licenceId}
              icon={icon}
              label={ABOUT_STRINGS.licences[licenceId].title}
              description={ABOUT_STRINGS.licences[licenceId].credit}
              onPress={() => navigation.navigate('Licence', { licenceId })}
            />
          ))}
        </SettingsGroup>
      </ScreenScrollView>
    </Screen>
  );
}
