import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SelectionHint } from '@/app/reader/selection/SelectionHint';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { READER_STRINGS } from '@/constants/strings/reader';

interface ArticleMenuSheetProps {
  articleId: string;
  onClose: () => void;
}

export function ArticleMenuSheet({ articleId, onClose }: ArticleMenuSheetProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Sheet title={READER_STRINGS.more} onClose={onClose}>
      <ListRow
        icon="folder-open-outline"
        label={READER_STRINGS.addArticleToCollection}
        onPress={() => {
          onClose();
          navigation.navigate('CollectionPicker', { kind: 'article', refId: articleId });
        }}
      />
      <ListRow
        icon="create-outline"
        label={READER_STRINGS.articleAnnotations}
        onPress={() => {
          onClose();
          navigation.navigate('Annotations', { articleId });
        }}
      />
      <SelectionHint />
    </Sheet>
  );
}
