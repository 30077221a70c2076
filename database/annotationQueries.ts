import { ARTICLE_IDS, ARTICLES, findArticle } from '@/content/articles';
import { getParagraphs, getParagraphText } from '@/database/articleText';
import { findHighlight, findNote, listAnnotations } from '@/database/repositories/annotations';
import { getParagraphExcerpt, selectAnchored } from '@/domain/annotations/anchors';
import { buildEntries, buildPassage } from '@/domain/annotations/entries';
import type {
  AnnotationEntry,
  Annotations,
  Note,
  NoteContent,
  NotePosition,
  NoteTarget,
} from '@/types/annotations';
import type { Transaction } from '@/types/database';

/** Returns the annotations of `articleId` that match its current text. */
export async function listAnchoredAnnotations(
  transaction: Transaction,
  articleId: string,
): Promise<Annotations> {
  return selectAnchored(await listAnnotations(transaction, [articleId]), getParagraphs(articleId));
}

export async function listAnnotationEntries(
  transaction: Transaction,
  articleIds: readonly string[] = ARTICLE_IDS,
): Promise<AnnotationEntry[]> {
  return buildEntries(await listAnnotations(transaction, articleIds), ARTICLES);
}

/** Returns the anchor of a new note. If its highlight is gone, it attaches to the paragraph. */
export async function resolveNoteAnchor(
  transaction: Transaction,
  { articleId, paragraph, highlightId }: NotePosition,
): Promise<NotePosition & Pick<Note, 'excerpt'>> {
  const highlight = await findHighlight(transaction, highlightId);
  const excerpt =
    highlight?.excerpt ?? getParagraphExcerpt(getParagraphText({ articleId, paragraph }));
  return { articleId, paragraph, highlightId: highlight?.id ?? null, excerpt };
}

/** Returns null when the note or its article no longer exists. */
export async function findNoteContent(
  transaction: Transaction,
  target: NoteTarget,
): Promise<NoteContent | null> {
  const note =
    'noteId' in target
      ? await findNote(transaction, target.noteId)
      : { ...(await resolveNoteAnchor(transaction, target)), text: '' };
  const article = note && findArticle(note.articleId);
  if (!article) return null;
  const highlight = await findHighlight(transaction, note.highlightId);
  const passage = buildPassage(note, highlight ?? undefined, article.bodyTa);
  return { articleTitle: article.titleTa, passage, text: note.text };
}
