import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { NoCollections } from '@/app/collections/NoCollections';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { SCREEN_CONTENT, SPACING } from '@/constants/layout';
import { COLLECTION_STRINGS } from '@/constants/strings/collections';
import { COMMON_STRINGS } from '@/constants/strings/common';
import {
  useCollectionSummaries,
  useMemberCollectionIds,
  useSetCollectionMembership,
} from '@/hooks/useCollections';
import type { CollectionSummary } from '@/types/collectionEntries';
import type { RouteProps } from '@/types/navigation';

/** Adds an article or a highlight to collections. Each toggle is stored at once. */
export function CollectionPickerScreen({
  navigation,
  route,
}: RouteProps<'CollectionPicker'>): ReactElement {
  const reference = route.params;
  const collections = useCollectionSummaries();
  const memberIds = useMemberCollectionIds(reference);
  const { mutate: setMembership } = useSetCollectionMembership();
  const title = COLLECTION_STRINGS.addToCollection;
  if (!collections || !memberIds) return <PendingScreen title={title} isModal />;

  const openEditor = (): void => navigation.navigate('CollectionEditor', { firstItem: reference });
  const renderCollection = ({ id, name, itemCount }: CollectionSummary): ReactElement => (
    <Card style={styles.card}>
      <ChoiceRow
        role="checkbox"
        icon="folder-open-outline"
        label={name}
        description={COLLECTION_STRINGS.formatItemCount(itemCount)}
        isChecked={memberIds.includes(id)}
        onPress={() =>
          setMembership({ ...reference, collectionId: id, isMember: !memberIds.includes(id) })
        }
        style={styles.row}
      />
    </Card>
  );
  const hasCollections = collections.length > 0;
  const createButton = (
    <Button
      variant="outline"
      icon="add"
      label={COLLECTION_STRINGS.newCollection}
      onPress={openEditor}
    />
  );
  return (
    <Screen
      title={title}
      isModal
      footer={hasCollections && <Button label={COMMON_STRINGS.done} onPress={navigation.goBack} />}
    >
      <FlatList
        data={collections}
        renderItem={({ item }) => renderCollection(item)}
        contentContainerStyle={SCREEN_CONTENT}
        ListHeaderComponent={hasCollections ? createButton : null}
        ListEmptyComponent={<NoCollections onCreate={openEditor} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
