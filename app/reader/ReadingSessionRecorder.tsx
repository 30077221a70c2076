import type { ArticleViewport } from '@/app/reader/ArticleViewport';
import { useReadingSession } from '@/hooks/useReadingSession';
import type { Article } from '@/types/content';

interface ReadingSessionRecorderProps {
  article: Article;
  viewport: ArticleViewport;
}

/** Hosts the session in a leaf, so that the 2 s save renders nothing else. */
export function ReadingSessionRecorder({ article, viewport }: ReadingSessionRecorderProps): null {
  useReadingSession(article, viewport.getPosition);
  return null;
}
