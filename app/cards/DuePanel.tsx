import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDueDate } from '@/app/cards/labels';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GradientPanel } from '@/components/GradientPanel';
import { IconTile } from '@/components/IconTile';
import { RADII, SPACING } from '@/constants/layout';
import { CARD_STRINGS } from '@/constants/strings/cards';
import { useTheme } from '@/context/ThemeContext';
import type { DateKey } from '@/types/date';
import type { CardSummary } from '@/types/studyCards';

interface DuePanelProps {
  summary: CardSummary;
  today: DateKey;
}

/** Offers the review while cards are due, and otherwise gives the date of the next one. */
export function DuePanel({
  summary: { dueCount, nextDueDate },
  today,
}: DuePanelProps): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const hasDueCards = dueCount > 0;
  return (
    <GradientPanel style={styles.panel}>
      <View style={styles.row}>
        {!isLargeText && (
          <IconTile
            name={hasDueCards ? 'albums-outline' : 'checkmark-done'}
            tone="header"
            size={56}
          />
        )}
        {hasDueCards ? (
          <View accessible style={styles.text}>
            <AppText color="onHeaderSecondary">{CARD_STRINGS.dueToday}</AppText>
            <AppText variant="title" color="onHeader">
              {CARD_STRINGS.formatCardCount(dueCount)}
            </AppText>
          </View>
        ) : (
          <View accessible style={styles.text}>
            <AppText variant="heading" color="onHeader">
              {CARD_STRINGS.nothingDue}
            </AppText>
            {nextDueDate !== null && (
              <AppText color="onHeaderSecondary">
                {CARD_STRINGS.formatNextReview(formatDueDate(nextDueDate, today))}
              </AppText>
            )}
          </View>
        )}
      </View>
      {hasDueCards && (
        <Button
          variant="outline"
          icon="play"
          label={CARD_STRINGS.startReview}
          onPress={() => navigation.navigate('CardReview')}
        />
      )}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg, padding: SPACING.screen, borderRadius: RADII.feature },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
});
