import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/ChoiceRow';
import { ListSheet } from '@/components/ListSheet';
import { ANNOTATION_STRINGS } from '@/constants/strings/annotations';
import { ARTICLES } from '@/content/articles';
import type { AnnotationEntry } from '@/types/annotations';
import { groupBy } from '@/utils/groupBy';

interface ArticleFilterSheetProps {
  entries: readonly AnnotationEntry[];
  articleId: string | null;
  onSelect: (articleId: string | null) => void;
  onClose: () => void;
}

/** Offers each article that has one of `entries`, with its count. */
export function ArticleFilterSheet({
  entries,
  articleId,
  onSelect,
  onClose,
}: ArticleFilterSheetProps): ReactElement {
  const entriesByArticleId = groupBy(entries, (entry) => entry.articleId);
  const options = [
    { id: null, label: ANNOTATION_STRINGS.allArticles, entryCount: entries.length },
    ...ARTICLES.map(({ id, titleTa }) => ({
      id,
      label: titleTa,
      entryCount: entriesByArticleId.get(id)?.length ?? 0,
    })).filter(({ entryCount }) => entryCount > 0),
  ];
  return (
    <ListSheet
      title={ANNOTATION_STRINGS.filterByArticle}
      role="radiogroup"
      data={options}
      keyExtractor={(option) => option.label}
      renderItem={({ item: { id, label, entryCount } }) => (
        <ChoiceRow
          role="radio"
          label={label}
          description={ANNOTATION_STRINGS.formatEntryCount(entryCount)}
          isChecked={id === articleId}
          onPress={() => onSelect(id)}
        />
      )}
      onClose={onClose}
    />
  );
}
