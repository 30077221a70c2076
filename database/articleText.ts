import { findArticle } from '@/content/articles';
import type { ParagraphReference } from '@/types/annotations';

/** Returns no paragraphs for an article that is not in the current content. */
export function getParagraphs(articleId: string): readonly string[] {
  return findArticle(articleId)?.bodyTa ?? [];
}

export function getParagraphText({ articleId, paragraph }: ParagraphReference): string {
  const text = getParagraphs(articleId)[paragraph];
  if (text === undefined)
    throw new RangeError(`Article ${articleId} has no paragraph ${paragraph}`);
  return text;
}
