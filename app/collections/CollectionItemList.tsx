import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CollectionItemCard } from '@/app/collections/CollectionItemCard';
import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GradientPanel } from '@/components/GradientPanel';
import { IconIllustration } from '@/components/IconIllustration';
import { IconTile } from '@/components/IconTile';
import { RADII, SCREEN_CONTENT, SPACING } from '@/constants/layout';
import { COLLECTION_STRINGS } from '@/constants/strings/collections';
import { useTheme } from '@/context/ThemeContext';
import { useMoveCollectionItem, useRemoveCollectionItem } from '@/hooks/useCollections';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import type { CollectionDetail } from '@/types/collectionEntries';

interface CollectionItemListProps {
  collection: CollectionDetail;
  onAddArticles: () => void;
}

export function CollectionItemList({
  collection,
  onAddArticles,
}: CollectionItemListProps): ReactElement {
  const { mutate: moveItem } = useMoveCollectionItem();
  const removeItem = useDoubleTapGuard(useRemoveCollectionItem());
  const { entries } = collection;
  const addButton: ButtonProps = {
    icon: 'add',
    label: COLLECTION_STRINGS.addArticles,
    onPress: onAddArticles,
  };
  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => entry.item.id}
      renderItem={({ item, index }) => (
        <CollectionItemCard
          entry={item}
          index={index}
          isLast={index === entries.length - 1}
          onMove={moveItem}
          onRemove={removeItem}
        />
      )}
      initialNumToRender={6}
      windowSize={7}
      contentContainerStyle={SCREEN_CONTENT}
      ListHeaderComponent={<CollectionBanner collection={collection} />}
      ListFooterComponent={entries.length > 0 ? <Button variant="outline" {...addButton} /> : null}
      ListEmptyComponent={
        <EmptyState
          illustration={<IconIllustration icon="folder-open-outline" />}
          title={COLLECTION_STRINGS.noItemsTitle}
          message={COLLECTION_STRINGS.noItemsMessage}
          action={addButton}
        />
      }
    />
  );
}

function CollectionBanner({ collection }: { collection: CollectionDetail }): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <GradientPanel style={styles.banner}>
      {!isLargeText && <IconTile name="folder-open-outline" tone="header" size={52} />}
      <View style={styles.bannerText}>
        <AppText role="heading" variant="heading" color="onHeader">
          {collection.name}
        </AppText>
        <AppText color="onHeaderSecondary">
          {COLLECTION_STRINGS.formatItemCount(collection.entries.length)}
        </AppText>
      </View>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.screen,
    borderRadius: RADII.feature,
  },
  bannerText: { flex: 1 },
});
