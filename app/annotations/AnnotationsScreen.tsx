import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { AnnotationFilters } from '@/app/annotations/AnnotationFilters';
import { AnnotationList } from '@/app/annotations/AnnotationList';
import { ArticleFilterSheet } from '@/app/annotations/ArticleFilterSheet';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { IconIllustration } from '@/components/IconIllustration';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ANNOTATION_STRINGS } from '@/constants/strings/annotations';
import { COMMON_STRINGS, FEATURE_NAMES } from '@/constants/strings/common';
import { ARTICLES } from '@/content/articles';
import { filterEntries } from '@/domain/annotations/filtering';
import { formatAnnotations } from '@/domain/annotations/shareText';
import { useAnnotationEntries } from '@/hooks/useAnnotations';
import { useOpenLibrary } from '@/hooks/useOpenLibrary';
import { useShareText } from '@/hooks/useShareText';
import type { AnnotationFilter } from '@/types/annotations';
import type { RouteProps } from '@/types/navigation';

const NO_FILTER: AnnotationFilter = { kind: 'all', articleId: null, query: '' };

export function AnnotationsScreen({ route }: RouteProps<'Annotations'>): ReactElement {
  const entries = useAnnotationEntries();
  const shareText = useShareText();
  const openLibrary = useOpenLibrary();
  const [filter, setFilter] = useState({
    ...NO_FILTER,
    articleId: route.params?.articleId ?? null,
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const matches = useMemo(() => filterEntries(entries ?? [], filter), [entries, filter]);

  if (!entries) return <PendingScreen title={FEATURE_NAMES.annotations} />;
  if (entries.length === 0) {
    return (
      <Screen title={FEATURE_NAMES.annotations}>
        <ScreenScrollView>
          <EmptyState
            illustration={<IconIllustration icon="create-outline" />}
            title={ANNOTATION_STRINGS.emptyTitle}
            message={ANNOTATION_STRINGS.emptyMessage}
            action={{
              icon: 'book-outline',
              label: COMMON_STRINGS.goToLibrary,
              onPress: openLibrary,
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  const headerActions = (
    <>
      <IconButton
        icon={filter.articleId === null ? 'funnel-outline' : 'funnel'}
        color={filter.articleId === null ? 'text' : 'primary'}
        label={ANNOTATION_STRINGS.filterByArticle}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      <IconButton
        icon="share-social-outline"
        label={COMMON_STRINGS.share}
        disabled={matches.length === 0}
        onPress={() =>
          shareText(formatAnnotations(matches, ARTICLES, ANNOTATION_STRINGS.kindNames.note))
        }
      />
    </>
  );
  return (
    <Screen title={FEATURE_NAMES.annotations} headerActions={headerActions}>
      <AnnotationFilters filter={filter} onChange={setFilter} />
      <AnnotationList
        entries={matches}
        filter={filter}
        onClearFilter={() => setFilter(NO_FILTER)}
      />
      {isSheetOpen && (
        <ArticleFilterSheet
          entries={filterEntries(entries, NO_FILTER)}
          articleId={filter.articleId}
          onSelect={(articleId) => {
            setFilter({ ...filter, articleId });
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
