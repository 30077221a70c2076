import { listHighlightItems, saveItemChanges } from '@/database/repositories/collectionItems';
import { deleteRows, diffRows } from '@/database/rowChanges';
import { upsertRows } from '@/database/statements';
import type {
  AnnotationReference,
  AnnotationRows,
  Annotations,
  Highlight,
  HighlightColour,
  Note,
} from '@/types/annotations';
import type { Transaction } from '@/types/database';

const NO_ROWS: AnnotationRows = { bookmarks: [], highlights: [], notes: [], collectionItems: [] };

/** Returns the annotations of `articleIds`, oldest first. `paragraph` narrows them to one index. */
export async function listAnnotations(
  transaction: Transaction,
  articleIds: readonly string[],
  paragraph?: number,
): Promise<Annotations> {
  const selectRows = <Row>(table: keyof Annotations): Promise<Row[]> =>
    transaction.getAllAsync(
      `SELECT * FROM ${table} WHERE articleId IN (SELECT value FROM json_each(?))
         AND paragraph BETWEEN ? AND ?
       ORDER BY createdAt, id`,
      [JSON.stringify(articleIds), paragraph ?? 0, paragraph ?? Number.MAX_SAFE_INTEGER],
    );
  return {
    bookmarks: await selectRows('bookmarks'),
    highlights: await selectRows('highlights'),
    notes: await selectRows('notes'),
  };
}

/** Returns the result of `listAnnotations` and the collection items of its highlights. */
export async function listAnnotationRows(
  transaction: Transaction,
  articleIds: readonly string[],
  paragraph?: number,
): Promise<AnnotationRows> {
  const annotations = await listAnnotations(transaction, articleIds, paragraph);
  const highlightIds = annotations.highlights.map((highlight) => highlight.id);
  return { ...annotations, collectionItems: await listHighlightItems(transaction, highlightIds) };
}

export function findHighlight(
  transaction: Transaction,
  highlightId: string | null,
): Promise<Highlight | null> {
  return transaction.getFirstAsync('SELECT * FROM highlights WHERE id = ?', [highlightId]);
}

export function findNote(transaction: Transaction, noteId: string): Promise<Note | null> {
  return transaction.getFirstAsync('SELECT * FROM notes WHERE id = ?', [noteId]);
}

/** Returns the referenced row and the rows that depend on it. */
export async function findAnnotationRows(
  transaction: Transaction,
  { kind, id }: AnnotationReference,
): Promise<AnnotationRows> {
  const selectRows = <Row>(table: keyof Annotations, column = 'id'): Promise<Row[]> =>
    transaction.getAllAsync(`SELECT * FROM ${table} WHERE ${column} = ?`, [id]);
  switch (kind) {
    case 'bookmark':
      return { ...NO_ROWS, bookmarks: await selectRows('bookmarks') };
    case 'note':
      return { ...NO_ROWS, notes: await selectRows('notes') };
    case 'highlight':
      return {
        ...NO_ROWS,
        highlights: await selectRows('highlights'),
        notes: await selectRows('notes', 'highlightId'),
        collectionItems: await listHighlightItems(transaction, [id]),
      };
  }
}

/** Writes the difference between the stored rows `before` and the rows `after`. */
export async function saveAnnotationChanges(
  transaction: Transaction,
  before: AnnotationRows,
  after: AnnotationRows,
): Promise<void> {
  const bookmarks = diffRows(before.bookmarks, after.bookmarks);
  const highlights = diffRows(before.highlights, after.highlights);
  const notes = diffRows(before.notes, after.notes);
  await upsertRows(transaction, 'bookmarks', bookmarks.changed);
  await upsertRows(transaction, 'highlights', highlights.changed);
  // A note must move to its new highlight before the deletion of the old one cascades to it.
  await upsertRows(transaction, 'notes', notes.changed);
  await deleteRows(transaction, 'notes', notes.removed);
  await deleteRows(transaction, 'highlights', highlights.removed);
  await deleteRows(transaction, 'bookmarks', bookmarks.removed);
  await saveItemChanges(transaction, before.collectionItems, after.collectionItems);
}

export function deleteAnnotationRows(
  transaction: Transaction,
  rows: AnnotationRows,
): Promise<void> {
  return saveAnnotationChanges(transaction, rows, NO_ROWS);
}

export async function updateHighlightColour(
  transaction: Transaction,
  highlightId: string,
  colour: HighlightColour,
): Promise<void> {
  await transaction.runAsync('UPDATE highlights SET colour = ? WHERE id = ?', [
    colour,
    highlightId,
  ]);
}
