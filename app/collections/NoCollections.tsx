import type { ReactElement } from 'react';

import { CoverStack } from '@/components/CoverStack';
import { EmptyState } from '@/components/EmptyState';
import { COLLECTION_STRINGS } from '@/constants/strings/collections';

export function NoCollections({ onCreate }: { onCreate: () => void }): ReactElement {
  return (
    <EmptyState
      illustration={<CoverStack />}
      title={COLLECTION_STRINGS.emptyTitle}
      message={COLLECTION_STRINGS.emptyMessage}
      action={{ icon: 'add', label: COLLECTION_STRINGS.newCollection, onPress: onCreate }}
    />
  );
}
