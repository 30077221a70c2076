import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Cover } from '@/components/illustrations/Cover';
import { NoteBubble } from '@/components/NoteBubble';
import { PassageSource } from '@/components/PassageSource';
import { PassageText } from '@/components/PassageText';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { COLLECTION_STRINGS } from '@/constants/strings/collections';
import { useTheme } from '@/context/ThemeContext';
import type { CollectionEntry } from '@/types/collectionEntries';
import type { CollectionItem, ItemMove } from '@/types/collections';

interface CollectionItemCardProps {
  entry: CollectionEntry;
  index: number;
  isLast: boolean;
  onMove: (move: ItemMove) => void;
  onRemove: (item: CollectionItem) => void;
}

export const CollectionItemCard = memo(function CollectionItemCard({
  entry,
  index,
  isLast,
  onMove,
  onRemove,
}: CollectionItemCardProps): ReactElement {
  const navigation = useNavigation();
  const { item, articleId, articleTitle, highlight } = entry;
  const openReader = (): void =>
    navigation.navigate('Reader', { articleId, paragraphIndex: highlight?.paragraph });

  return (
    <Card style={styles.card}>
      <Touchable onPress={openReader} style={styles.content}>
        {highlight ? (
          <>
            <PassageSource kind="highlight" articleTitle={articleTitle} />
            <PassageText passage={highlight.passage} />
          </>
        ) : (
          <ArticleSummary entry={entry} />
        )}
      </Touchable>
      {highlight?.notes.map((note) => (
        <NoteBubble key={note.id} note={note} onPress={openReader} />
      ))}
      <Divider />
      <View style={styles.actions}>
        <AppText variant="heading" color="primary" style={styles.fill}>
          {index + 1}
        </AppText>
        <IconButton
          icon="arrow-up"
          size={22}
          label={COLLECTION_STRINGS.moveUp}
          disabled={index === 0}
          onPress={() => onMove({ item, direction: 'up' })}
        />
        <IconButton
          icon="arrow-down"
          size={22}
          label={COLLECTION_STRINGS.moveDown}
          disabled={isLast}
          onPress={() => onMove({ item, direction: 'down' })}
        />
        <IconButton
          icon="remove-circle-outline"
          size={22}
          color="error"
          label={COLLECTION_STRINGS.removeItem}
          onPress={() => onRemove(item)}
        />
      </View>
    </Card>
  );
});

function ArticleSummary({ entry }: { entry: CollectionEntry }): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.article, !isLargeText && styles.horizontal]}>
      <Cover scene={entry.cover} style={styles.cover} />
      <View style={!isLargeText && styles.fill}>
        <AppText variant="caption" weight="semibold" color="textSecondary">
          {COLLECTION_STRINGS.wholeArticle}
        </AppText>
        <AppText variant="label" weight="bold">
          {entry.articleTitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  article: { gap: SPACING.md },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  cover: { width: 84, height: 64, borderRadius: RADII.control },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  fill: { flex: 1 },
});
