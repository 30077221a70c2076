import { getParagraphs } from '@/database/articleText';
import { listAnnotations } from '@/database/repositories/annotations';
import { selectAnchored } from '@/domain/annotations/anchors';
import type { Annotations } from '@/types/annotations';
import type { Transaction } from '@/types/database';

/** Returns the annotations of `articleId` that match its current text. */
export async function listAnchoredAnnotations(
  transaction: Transaction,
  articleId: string,
): Promise<Annotations> {
  return selectAnchored(await listAnnotations(transaction, [articleId]), getParagraphs(articleId));
}
