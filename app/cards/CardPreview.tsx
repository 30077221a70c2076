import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/FittedText';
import { SPACING } from '@/constants/layout';
import type { StudyCard } from '@/types/studyCards';

const MAX_LINES_PER_SIDE = 4;

/** Both sides of a card, shortened to fit a list row. */
export function CardPreview({ card }: { card: StudyCard }): ReactElement {
  const sideProps = {
    variant: 'label',
    isInCard: true,
    sizingText: `${card.front} ${card.back}`,
    numberOfLines: MAX_LINES_PER_SIDE,
  } as const;
  return (
    <View accessible style={styles.sides}>
      <FittedText weight="semibold" {...sideProps}>
        {card.front}
      </FittedText>
      <FittedText weight="regular" color="primary" {...sideProps}>
        {card.back}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { gap: SPACING.xs },
});
