import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Sheet } from '@/components/Sheet';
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
    <Sheet title={COLLECTION_STRINGS.addArticles} onClose={onClose}>
      {CATEGORIES.map((category) => (
        <View key={category.id}>
          <AppText role="heading" weight="bold" color="primary">
            {category.nameTa}
          </AppText>
          {ARTICLES.filter((article) => article.categoryId === category.id).map((article) => (
            <ChoiceRow
              key={article.id}
              role="checkbox"
              label={article.titleTa}
              isChecked={memberIds.includes(article.id)}
              onPress={() => toggleArticle(article.id)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
