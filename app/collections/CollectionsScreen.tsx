import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { CollectionCard } from '@/app/collections/CollectionCard';
import { NoCollections } from '@/app/collections/NoCollections';
import { Button } from '@/components/Button';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { SCREEN_CONTENT } from '@/constants/layout';
import { COLLECTION_STRINGS } from '@/constants/strings/collections';
import { FEATURE_NAMES } from '@/constants/strings/common';
import { useCollectionSummaries } from '@/hooks/useCollections';
import type { RouteProps } from '@/types/navigation';

export function CollectionsScreen({ navigation }: RouteProps<'Collections'>): ReactElement {
  const collections = useCollectionSummaries();
  if (!collections) return <PendingScreen title={FEATURE_NAMES.collections} />;

  const openEditor = (): void => navigation.navigate('CollectionEditor');
  const footer = collections.length > 0 && (
    <Button icon="add" label={COLLECTION_STRINGS.newCollection} onPress={openEditor} />
  );
  return (
    <Screen title={FEATURE_NAMES.collections} footer={footer}>
      <FlatList
        data={collections}
        renderItem={({ item }) => <CollectionCard collection={item} />}
        contentContainerStyle={SCREEN_CONTENT}
        ListEmptyComponent={<NoCollections onCreate={openEditor} />}
      />
    </Screen>
  );
}
