import { getParagraphs, getParagraphText } from '@/database/articleText';
import { listAnnotationRows, saveAnnotationChanges } from '@/database/repositories/annotations';
import { insertHighlight } from '@/domain/annotations/overlaps';
import type { Highlight } from '@/types/annotations';
import type { CommandContext } from '@/types/database';

export type HighlightDraft = Pick<
  Highlight,
  'articleId' | 'paragraph' | 'start' | 'end' | 'colour'
>;

export function addHighlight(
  { database, now, createId }: CommandContext,
  { articleId, paragraph, start, end, colour }: HighlightDraft,
): Promise<Highlight> {
  return database.runTransaction(async (transaction) => {
    const text = getParagraphText({ articleId, paragraph });
    if (start < 0 || end <= start || end > text.length) {
      throw new RangeError(`Range ${start}-${end} is invalid for paragraph length ${text.length}`);
    }
    const highlight: Highlight = {
      id: createId(),
      articleId,
      paragraph,
      start,
      end,
      colour,
      excerpt: text.slice(start, end),
      createdAt: now.toISOString(),
    };
    const stored = await listAnnotationRows(transaction, [articleId], paragraph);
    const updated = insertHighlight(stored, highlight, getParagraphs(articleId));
    await saveAnnotationChanges(transaction, stored, updated);
    return highlight;
  });
}
