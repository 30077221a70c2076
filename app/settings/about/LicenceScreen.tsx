import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SettingsGroup } from '@/app/settings/SettingsGroup';
import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SPACING } from '@/constants/layout';
import LICENCE_TEXTS from '@/constants/licenceTexts.json';
import { ABOUT_STRINGS } from '@/constants/strings/about';
import type { RouteProps } from '@/types/navigation';

/** Shows a licence in its original English, because a translation is not the licence. */
export function LicenceScreen({ route }: RouteProps<'Licence'>): ReactElement {
  const { licenceId } = route.params;
  const { title, credit } = ABOUT_STRINGS.licences[licenceId];
  return (
    <Screen title={title}>
      <ScreenScrollView>
        <SettingsGroup title={credit}>
          <View style={styles.paragraphs}>
            {LICENCE_TEXTS[licenceId].map((paragraph) => (
              <AppText key={paragraph} accessibilityLanguage="en">
                {paragraph}
              </AppText>
            ))}
          </View>
        </SettingsGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: SPACING.md, paddingVertical: SPACING.md },
});
