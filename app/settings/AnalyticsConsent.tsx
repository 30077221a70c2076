import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { SwitchRow } from '@/components/SwitchRow';
import { SPACING } from '@/constants/layout';
import { ANALYTICS_STRINGS } from '@/constants/strings/settings';
import type { AnalyticsEvents } from '@/services/analytics';

/** The annotation makes an event that this statement omits a compile error. */
const EVENT_DESCRIPTIONS: Record<keyof AnalyticsEvents, string> = ANALYTICS_STRINGS.events;

interface AnalyticsConsentProps {
  isOptedIn: boolean;
  onChange: (isOptedIn: boolean) => void;
}

/** The usage-statistics switch, above a statement of everything that it allows to be sent. */
export function AnalyticsConsent({ isOptedIn, onChange }: AnalyticsConsentProps): ReactElement {
  return (
    <>
      <SwitchRow
        icon="stats-chart-outline"
        label={ANALYTICS_STRINGS.title}
        value={isOptedIn}
        onChange={onChange}
      />
      <Divider />
      <View style={styles.statement}>
        <AppText variant="caption">
          {isOptedIn ? ANALYTICS_STRINGS.optedIn : ANALYTICS_STRINGS.optedOut}
        </AppText>
        {Object.values(EVENT_DESCRIPTIONS).map((description) => (
          <View key={description} style={styles.item}>
            <AppText aria-hidden variant="caption" weight="bold" color="primary">
              •
            </AppText>
            <AppText variant="caption" color="textSecondary" style={styles.itemText}>
              {description}
            </AppText>
          </View>
        ))}
        <AppText variant="caption">{ANALYTICS_STRINGS.neverSent}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  statement: { gap: SPACING.xs, paddingVertical: SPACING.md },
  item: { flexDirection: 'row', gap: SPACING.sm },
  itemText: { flex: 1 },
});
