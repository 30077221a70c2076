import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SwipeToDelete } from '@/app/annotations/SwipeToDelete';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { NoteBubble } from '@/components/NoteBubble';
import { PassageSource } from '@/components/PassageSource';
import { PassageText } from '@/components/PassageText';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { ANNOTATION_STRINGS } from '@/constants/strings/annotations';
import { useTheme } from '@/context/ThemeContext';
import type { AnnotationEntry, AnnotationReference } from '@/types/annotations';
import { formatDate } from '@/utils/date';

interface AnnotationCardProps {
  entry: AnnotationEntry;
  onDelete: (reference: AnnotationReference) => void;
}

export const AnnotationCard = memo(function AnnotationCard({
  entry,
  onDelete,
}: AnnotationCardProps): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { kind, id, articleId, articleTitle, paragraph, passage } = entry;
  const dateLabel = formatDate(entry.createdAt, 'MMM d');
  const labelParts = [ANNOTATION_STRINGS.kindNames[kind], passage.text, articleTitle, dateLabel];
  if (!passage.isAnchored) labelParts.push(ANNOTATION_STRINGS.passageRemoved);

  const openReader = (): void =>
    navigation.navigate('Reader', { articleId, paragraphIndex: paragraph });
  const deleteEntry = (): void => onDelete({ kind, id });

  return (
    <SwipeToDelete onDelete={deleteEntry}>
      <Card style={styles.card}>
        <Touchable aria-label={labelParts.join(', ')} onPress={openReader} style={styles.passage}>
          <PassageSource
            kind={kind}
            articleTitle={articleTitle}
            dateLabel={dateLabel}
            style={styles.source}
          />
          <PassageText passage={passage} />
        </Touchable>
        <IconButton
          icon="trash-outline"
          size={isLargeText ? 26 : 19}
          color="textSecondary"
          label={ANNOTATION_STRINGS.deleteLabels[kind]}
          onPress={deleteEntry}
          style={[styles.deleteButton, isLargeText && styles.largeDeleteButton]}
        />
        {entry.notes.map((note) => (
          <NoteBubble key={note.id} note={note} onPress={openReader} />
        ))}
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  passage: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  source: { marginRight: MIN_TOUCH_SIZE - SPACING.lg },
  deleteButton: { position: 'absolute', top: 0, right: 0 },
  largeDeleteButton: { top: SPACING.sm, right: SPACING.xs },
});
