import type { ReactElement } from 'react';

import { ArticlePickerSheet } from '@/components/ArticlePickerSheet';
import { COLLECTION_STRINGS } from '@/constants/strings/collections';
import { ARTICLES } from '@/content/articles';
import { CATEGORIES } from '@/content/categories';
import { useSetCollectionMembership } from '@/hooks/useCollections';
import type { CollectionDetail } from '@/types/collectionEntries';

interface AddArticlesSheetProps {
  collection: CollectionDetail;
  onClose: () => void;
}

export function AddArticlesSheet({ collection, onClose }: AddArticlesSheetProps): ReactElement {
  const { mutate: setMembership } = useSetCollectionMembership();
  const memberIds = collection.entries
    .filter((entry) => entry.item.kind === 'article')
    .map((entry) => entry.articleId);

  function toggleArticle(refId: string): void {
    const isMember = !memberIds.includes(refId);
    setMembership({ collectionId: collection.id, kind: 'article', refId, isMember });
  }

  return (
    <ArticlePickerSheet
      title={COLLECTION_STRINGS.addArticles}
      categories={CATEGORIES}
      articles={ARTICLES}
      role="checkbox"
      checkedIds={memberIds}
      onPressArticle={toggleArticle}
      onClose={onClose}
    />
  );
}
