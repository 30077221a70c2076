import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { SearchField } from '@/components/SearchField';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { ANNOTATION_STRINGS } from '@/constants/strings/annotations';
import { findArticle } from '@/content/articles';
import type { AnnotationFilter } from '@/types/annotations';

const KIND_OPTIONS = (['all', 'note', 'highlight', 'bookmark'] as const).map((value) => ({
  value,
  label: ANNOTATION_STRINGS.kindNames[value],
}));

interface AnnotationFiltersProps {
  filter: AnnotationFilter;
  onChange: (filter: AnnotationFilter) => void;
}

export function AnnotationFilters({ filter, onChange }: AnnotationFiltersProps): ReactElement {
  const article = findArticle(filter.articleId);
  return (
    <>
      <View style={[styles.row, styles.search]}>
        <SearchField
          label={ANNOTATION_STRINGS.search}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
        />
      </View>
      <ChipGroup
        label={ANNOTATION_STRINGS.kindFilter}
        options={KIND_OPTIONS}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      {article && (
        <View style={[styles.row, styles.article]}>
          <Chip
            icon="close-circle"
            label={article.titleTa}
            accessibilityLabel={`${article.titleTa}, ${ANNOTATION_STRINGS.clearArticleFilter}`}
            onPress={() => onChange({ ...filter, articleId: null })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.screen },
  search: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  article: { flexDirection: 'row', paddingBottom: SPACING.xs },
});
