import { ANNOTATION_STRINGS } from '@/constants/strings/annotations';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useToast } from '@/context/ToastContext';
import {
  findNoteContent,
  listAnchoredAnnotations,
  listAnnotationEntries,
} from '@/database/annotationQueries';
import { addHighlight, type HighlightDraft } from '@/database/commands/addHighlight';
import { deleteAnnotation } from '@/database/commands/deleteAnnotation';
import { type ColourChange, recolourHighlight } from '@/database/commands/recolourHighlight';
import { type NoteDraft, saveNote } from '@/database/commands/saveNote';
import { toggleBookmark } from '@/database/commands/toggleBookmark';
import { undoAnnotationDeletion } from '@/database/commands/undoAnnotationDeletion';
import { type CommandMutation, useCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type {
  AnnotationEntry,
  AnnotationReference,
  Annotations,
  Highlight,
  NoteContent,
  NoteTarget,
  ParagraphReference,
} from '@/types/annotations';

const ANNOTATION_TABLES = ['bookmarks', 'highlights', 'notes'] as const;

/** Returns the annotations of `articleId` that match its current text, oldest first. */
export function useArticleAnnotations(articleId: string): Annotations | undefined {
  return useDatabaseQuery({
    queryKey: ['articleAnnotations', articleId],
    tables: ANNOTATION_TABLES,
    read: (transaction) => listAnchoredAnnotations(transaction, articleId),
  });
}

/** Returns an entry for each annotation whose article exists, newest first. */
export function useAnnotationEntries(): AnnotationEntry[] | undefined {
  return useDatabaseQuery({
    queryKey: ['annotationEntries'],
    tables: ANNOTATION_TABLES,
    read: listAnnotationEntries,
  });
}

/** Returns null for a deleted note. */
export function useNoteContent(target: NoteTarget): NoteContent | null | undefined {
  return useDatabaseQuery({
    queryKey: ['noteContent', target],
    tables: ['highlights', 'notes'],
    read: (transaction) => findNoteContent(transaction, target),
  });
}

export function useSaveNote(): CommandMutation<NoteDraft, 'saved' | 'invalid-text'> {
  return useCommand(saveNote, { tables: ['notes'] });
}

export function useAddHighlight(): CommandMutation<HighlightDraft, Highlight> {
  return useCommand(addHighlight, { tables: ['highlights', 'notes', 'collectionItems'] });
}

export function useRecolourHighlight(): CommandMutation<ColourChange> {
  return useCommand(recolourHighlight, { tables: ['highlights'] });
}

export function useToggleBookmark(): CommandMutation<
  ParagraphReference,
  { isBookmarked: boolean }
> {
  return useCommand(toggleBookmark, { tables: ['bookmarks'] });
}

/**
 * Returns a function that deletes an annotation and offers undo. Only the toast holds the deleted
 * rows, so dismissing it ends the offer.
 */
export function useDeleteAnnotation(): (reference: AnnotationReference) => void {
  const { showToast } = useToast();
  const tables = [...ANNOTATION_TABLES, 'collectionItems'] as const;
  const { mutate: undoDeletion } = useCommand(undoAnnotationDeletion, { tables });
  const { mutate } = useCommand(deleteAnnotation, {
    tables,
    onSuccess: (deletion, { kind }) => {
      if (!deletion) return;
      const hasLinkedNotes = kind === 'highlight' && deletion.rows.notes.length > 0;
      showToast({
        message: hasLinkedNotes
          ? ANNOTATION_STRINGS.highlightAndNoteDeleted
          : ANNOTATION_STRINGS.deleted[kind],
        action: { label: COMMON_STRINGS.undo, onPress: () => undoDeletion(deletion) },
      });
    },
  });
  return mutate;
}
