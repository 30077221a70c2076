import type { ReactElement } from 'react';

import { ArticleReader } from '@/app/reader/ArticleReader';
import { CoverStack } from '@/components/CoverStack';
import { EmptyState } from '@/components/EmptyState';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { READER_STRINGS } from '@/constants/strings/reader';
import { findArticle } from '@/content/articles';
import { useArticleAnnotations } from '@/hooks/useAnnotations';
import { useOpenLibrary } from '@/hooks/useOpenLibrary';
import { useArticleProgress } from '@/hooks/useReadingProgress';
import type { RouteProps } from '@/types/navigation';

export function ReaderScreen({ route }: RouteProps<'Reader'>): ReactElement {
  const { articleId, paragraphIndex, matchRanges } = route.params;
  const article = findArticle(articleId);
  const progress = useArticleProgress(articleId);
  const annotations = useArticleAnnotations(articleId);
  const openLibrary = useOpenLibrary();

  if (!article) {
    return (
      <Screen>
        <ScreenScrollView>
          <EmptyState
            illustration={<CoverStack />}
            title={READER_STRINGS.missingTitle}
            message={READER_STRINGS.missingMessage}
            action={{ label: COMMON_STRINGS.goToLibrary, onPress: openLibrary }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  if (progress === undefined || !annotations) {
    return <PendingScreen />;
  }

  // A stored position of 0 resumes at the cover, not at the first paragraph.
  const startParagraph = paragraphIndex ?? (progress?.lastParagraph || null);
  return (
    <ArticleReader
      key={`${articleId}:${paragraphIndex}`}
      article={article}
      annotations={annotations}
      matchRanges={matchRanges}
      startParagraph={startParagraph}
      storedPercent={progress?.percent ?? 0}
    />
  );
}
