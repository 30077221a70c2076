import { type ReactElement, useState } from 'react';

import { AddArticlesSheet } from '@/app/collections/AddArticlesSheet';
import { CollectionItemList } from '@/app/collections/CollectionItemList';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { ANNOTATION_STRINGS } from '@/constants/strings/annotations';
import { COLLECTION_STRINGS } from '@/constants/strings/collections';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { formatCollection } from '@/domain/annotations/shareText';
import { useCollectionDetail, useDeleteCollection } from '@/hooks/useCollections';
import { useShareText } from '@/hooks/useShareText';
import type { RouteProps } from '@/types/navigation';

export function CollectionDetailScreen({
  navigation,
  route,
}: RouteProps<'CollectionDetail'>): ReactElement {
  const { collectionId } = route.params;
  const collection = useCollectionDetail(collectionId);
  const deleteCollection = useDeleteCollection();
  const shareText = useShareText();
  const [overlay, setOverlay] = useState<'add-articles' | 'delete' | null>(null);
  const title = COLLECTION_STRINGS.collection;
  if (!collection) return <PendingScreen title={title} isDeleted={collection === null} />;

  const closeOverlay = (): void => setOverlay(null);
  const headerActions = (
    <>
      <IconButton
        icon="pencil"
        size={22}
        label={COLLECTION_STRINGS.rename}
        onPress={() => navigation.navigate('CollectionEditor', { collectionId })}
      />
      <IconButton
        icon="trash-outline"
        label={COLLECTION_STRINGS.delete}
        onPress={() => setOverlay('delete')}
      />
    </>
  );
  const footer = collection.entries.length > 0 && (
    <Button
      icon="share-social-outline"
      label={COMMON_STRINGS.share}
      onPress={() => shareText(formatCollection(collection, ANNOTATION_STRINGS.kindNames.note))}
    />
  );
  return (
    <Screen title={title} headerActions={headerActions} footer={footer}>
      <CollectionItemList
        collection={collection}
        onAddArticles={() => setOverlay('add-articles')}
      />
      {overlay === 'add-articles' && (
        <AddArticlesSheet collection={collection} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <Dialog
          illustration={<IconTile name="trash-outline" tone="error" size={56} />}
          title={COLLECTION_STRINGS.deleteTitle}
          message={COLLECTION_STRINGS.deleteMessage}
          confirmButton={{
            variant: 'danger',
            label: COMMON_STRINGS.delete,
            isBusy: deleteCollection.isPending,
            onPress: () => deleteCollection.mutate(collectionId),
          }}
          onCancel={closeOverlay}
        />
      )}
    </Screen>
  );
}
