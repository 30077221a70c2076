import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AnnotationCard } from '@/app/annotations/AnnotationCard';
import { EmptyState } from '@/components/EmptyState';
import { IconIllustration } from '@/components/IconIllustration';
import { SCREEN_CONTENT, SPACING } from '@/constants/layout';
import { ANNOTATION_STRINGS } from '@/constants/strings/annotations';
import { useDeleteAnnotation } from '@/hooks/useAnnotations';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import type { AnnotationEntry, AnnotationFilter } from '@/types/annotations';

interface AnnotationListProps {
  entries: readonly AnnotationEntry[];
  /** The filter that produced `entries`. A change scrolls the list to its top. */
  filter: AnnotationFilter;
  onClearFilter: () => void;
}

export function AnnotationList({
  entries,
  filter,
  onClearFilter,
}: AnnotationListProps): ReactElement {
  const deleteAnnotation = useDoubleTapGuard(useDeleteAnnotation());
  const listRef = useRef<FlatList<AnnotationEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <FlatList
      ref={listRef}
      data={entries}
      keyExtractor={({ kind, id }) => `${kind}:${id}`}
      renderItem={({ item }) => <AnnotationCard entry={item} onDelete={deleteAnnotation} />}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          illustration={<IconIllustration icon="search" />}
          title={ANNOTATION_STRINGS.noResultsTitle}
          message={ANNOTATION_STRINGS.noResultsMessage}
          action={{
            variant: 'outline',
            label: ANNOTATION_STRINGS.clearFilters,
            onPress: onClearFilter,
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT, paddingTop: SPACING.xs },
});
