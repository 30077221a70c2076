import { z } from 'zod';

import type { CollectionItem } from '@/types/collections';
import { createTextSchema, dateTimeSchema, idSchema, indexSchema } from '@/types/fields';

export const NOTE_MAX_LETTERS = 2000;
export const HIGHLIGHT_COLOURS = ['yellow', 'green', 'blue', 'pink'] as const;
export type HighlightColour = (typeof HIGHLIGHT_COLOURS)[number];

const anchorFields = {
  id: idSchema,
  articleId: idSchema,
  paragraph: indexSchema,
  /** The marked text, or the paragraph's first words. It locates the row in updated content. */
  excerpt: z.string(),
  createdAt: dateTimeSchema,
};

export const bookmarkSchema = z.object(anchorFields);
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const highlightSchema = z.object({
  ...anchorFields,
  start: indexSchema,
  end: indexSchema,
  colour: z.enum(HIGHLIGHT_COLOURS),
});
export type Highlight = z.infer<typeof highlightSchema>;

export const noteSchema = z.object({
  ...anchorFields,
  highlightId: idSchema.nullable(),
  text: createTextSchema(NOTE_MAX_LETTERS),
  updatedAt: dateTimeSchema,
});
export type Note = z.infer<typeof noteSchema>;

export type AnnotationKind = 'bookmark' | 'highlight' | 'note';

export interface AnnotationReference {
  kind: AnnotationKind;
  id: string;
}

export type ParagraphReference = Pick<Bookmark, 'articleId' | 'paragraph'>;

export interface Annotations {
  bookmarks: Bookmark[];
  highlights: Highlight[];
  notes: Note[];
}

/** Annotations with the collection items that a change to their highlights can affect. */
export interface AnnotationRows extends Annotations {
  collectionItems: CollectionItem[];
}

export type NotePosition = Pick<Note, 'articleId' | 'paragraph' | 'highlightId'>;

/** An existing note, or the position of a new one. */
export type NoteTarget = { noteId: string } | NotePosition;

/** The article text that an annotation refers to. */
export interface Passage {
  text: string;
  /** Null for the opening words of a paragraph. */
  colour: HighlightColour | null;
  /** False when a content update has removed the text from the article. */
  isAnchored: boolean;
}

/** What the note editor shows. `text` is empty for a new note. */
export interface NoteContent {
  articleTitle: string;
  passage: Passage;
  text: string;
}

/** An annotation as the lists show and share it. */
export interface AnnotationEntry extends AnnotationReference, ParagraphReference {
  articleTitle: string;
  /** The offset of the passage in its paragraph. */
  start: number;
  passage: Passage;
  /** The notes of a highlight, or the note itself. */
  notes: Note[];
  createdAt: string;
}

export interface AnnotationFilter {
  kind: AnnotationKind | 'all';
  articleId: string | null;
  query: string;
}
