import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Cover } from '@/components/illustrations/Cover';
import { SPACING } from '@/constants/layout';
import { COLLECTION_STRINGS } from '@/constants/strings/collections';
import { findArticle } from '@/content/articles';
import { useTheme } from '@/context/ThemeContext';
import type { CollectionSummary } from '@/types/collectionEntries';

const THUMBNAIL_SIZE = 68;

export function CollectionCard({ collection }: { collection: CollectionSummary }): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const firstArticle = findArticle(collection.firstArticleId);
  const countLabel = COLLECTION_STRINGS.formatItemCount(collection.itemCount);
  return (
    <Card
      aria-label={`${collection.name}, ${countLabel}`}
      onPress={() => navigation.navigate('CollectionDetail', { collectionId: collection.id })}
      style={[styles.card, !isLargeText && styles.horizontal]}
    >
      {firstArticle ? (
        <Cover scene={firstArticle.cover} style={styles.cover} />
      ) : (
        <IconTile name="folder-open-outline" size={THUMBNAIL_SIZE} />
      )}
      <View style={!isLargeText && styles.text}>
        <AppText variant="label" weight="bold">
          {collection.name}
        </AppText>
        <AppText color="textSecondary">{countLabel}</AppText>
      </View>
      {!isLargeText && <Icon name="chevron-forward" size={20} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { rowGap: SPACING.sm, columnGap: SPACING.lg },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  cover: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: 22 },
  text: { flex: 1 },
});
