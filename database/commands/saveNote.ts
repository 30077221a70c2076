import { resolveNoteAnchor } from '@/database/annotationQueries';
import { findNote } from '@/database/repositories/annotations';
import { insertRows, upsertRows } from '@/database/statements';
import { type Note, noteSchema, type NoteTarget } from '@/types/annotations';
import type { CommandContext } from '@/types/database';

export interface NoteDraft {
  target: NoteTarget;
  text: string;
}

export async function saveNote(
  { database, now, createId }: CommandContext,
  { target, text }: NoteDraft,
): Promise<'saved' | 'invalid-text'> {
  const parsedText = noteSchema.shape.text.safeParse(text);
  if (!parsedText.success) return 'invalid-text';
  const changes = { text: parsedText.data, updatedAt: now.toISOString() };

  await database.runTransaction(async (transaction) => {
    if ('noteId' in target) {
      const stored = await findNote(transaction, target.noteId);
      if (!stored) throw new Error(`No note has id ${target.noteId}`);
      await upsertRows<Note>(transaction, 'notes', [{ ...stored, ...changes }]);
    } else {
      const anchor = await resolveNoteAnchor(transaction, target);
      await insertRows<Note>(transaction, 'notes', [
        { id: createId(), ...anchor, ...changes, createdAt: changes.updatedAt },
      ]);
    }
  });
  return 'saved';
}
