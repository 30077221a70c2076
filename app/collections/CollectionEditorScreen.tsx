import { type ReactElement, useState } from 'react';

import { EditorScreen } from '@/components/EditorScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { TextField } from '@/components/TextField';
import { COLLECTION_STRINGS } from '@/constants/strings/collections';
import { useCollection, useSaveCollection } from '@/hooks/useCollections';
import { COLLECTION_NAME_MAX_LETTERS } from '@/types/collections';
import type { RouteProps } from '@/types/navigation';
import { normalizeText } from '@/utils/text';

export function CollectionEditorScreen({ route }: RouteProps<'CollectionEditor'>): ReactElement {
  const { collectionId, firstItem } = route.params ?? {};
  const collection = useCollection(collectionId ?? null);
  const saveCollection = useSaveCollection();
  const [typedName, setTypedName] = useState<string>();
  const title = collectionId ? COLLECTION_STRINGS.rename : COLLECTION_STRINGS.newCollection;
  if (collection === undefined) return <PendingScreen title={title} isModal />;

  const storedName = collection?.name ?? '';
  const name = typedName ?? storedName;
  const isDuplicate =
    saveCollection.data === 'duplicate-name' && saveCollection.variables.name === name;
  return (
    <EditorScreen
      title={title}
      hasChanges={normalizeText(name) !== storedName}
      onSave={async () =>
        (await saveCollection.mutateAsync({ name, collectionId, firstItem })) === 'saved'
      }
    >
      <TextField
        label={COLLECTION_STRINGS.nameField}
        placeholder={COLLECTION_STRINGS.namePlaceholder}
        value={name}
        onChangeText={setTypedName}
        maxLetters={COLLECTION_NAME_MAX_LETTERS}
        isSubmitted={!saveCollection.isIdle}
        error={isDuplicate ? COLLECTION_STRINGS.duplicateName : undefined}
        enterKeyHint="done"
        autoFocus
      />
    </EditorScreen>
  );
}
