import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardPreview } from '@/app/cards/CardPreview';
import { formatDueDate, formatSpokenFront } from '@/app/cards/labels';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { RADII, SPACING } from '@/constants/layout';
import { CARD_STRINGS } from '@/constants/strings/cards';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useTheme } from '@/context/ThemeContext';
import type { DateKey } from '@/types/date';
import { BOXES, type StudyCard } from '@/types/studyCards';

interface CardRowProps {
  card: StudyCard;
  today: DateKey;
  onDelete: (card: StudyCard) => void;
}

export const CardRow = memo(function CardRow({
  card,
  today,
  onDelete,
}: CardRowProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const dueLabel = formatDueDate(card.dueDate, today);
  const spokenFront = formatSpokenFront(card.front);
  return (
    <Card style={styles.card}>
      <CardPreview card={card} />
      <View style={styles.footer}>
        <View
          accessible
          role="group"
          aria-label={`${CARD_STRINGS.formatBox(card.box)}, ${CARD_STRINGS.formatNextReview(dueLabel)}`}
          style={styles.schedule}
        >
          <View style={styles.boxMeter}>
            {BOXES.map((box) => (
              <View
                key={box}
                style={[
                  styles.boxSegment,
                  { backgroundColor: box <= card.box ? colors.progress : colors.progressTrack },
                ]}
              />
            ))}
          </View>
          <AppText variant="caption" color="textSecondary">
            {dueLabel}
          </AppText>
        </View>
        <IconButton
          icon="create-outline"
          size={22}
          color="textSecondary"
          label={`${COMMON_STRINGS.edit}: ${spokenFront}`}
          onPress={() => navigation.navigate('CardEditor', { cardId: card.id })}
        />
        <IconButton
          icon="trash-outline"
          size={22}
          color="textSecondary"
          label={`${COMMON_STRINGS.delete}: ${spokenFront}`}
          onPress={() => onDelete(card)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  footer: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  schedule: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  boxMeter: { flexDirection: 'row', gap: 3, paddingVertical: SPACING.sm },
  boxSegment: { width: 12, height: 6, borderRadius: RADII.pill },
});
