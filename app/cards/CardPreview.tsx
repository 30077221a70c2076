import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/layout';
import type { StudyCard } from '@/types/studyCards';

const MAX_LINES_PER_SIDE = 4;

/** Both sides of a card, shortened to fit a list row. */
export function CardPreview({ card }: { card: StudyCard }): ReactElement {
  return (
    <View accessible style={styles.sides}>
      <AppText variant="label" numberOfLines={MAX_LINES_PER_SIDE}>
        {card.front}
      </AppText>
      <AppText variant="label" weight="regular" color="primary" numberOfLines={MAX_LINES_PER_SIDE}>
        {card.back}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { gap: SPACING.xs },
});
