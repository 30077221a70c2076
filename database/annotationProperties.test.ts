import fc from 'fast-check';

import { addHighlight } from '@/database/commands/addHighlight';
import { type AnnotationDeletion, deleteAnnotation } from '@/database/commands/deleteAnnotation';
import { saveNote } from '@/database/commands/saveNote';
import { setCollectionMembership } from '@/database/commands/setCollectionMembership';
import { undoAnnotationDeletion } from '@/database/commands/undoAnnotationDeletion';
import { createAnnotatedDatabase, selectAnnotationTables } from '@/test/annotations';
import type { TestDatabase } from '@/test/database';
import { locateWords } from '@/test/factories/annotations';
import { buildCollection } from '@/test/factories/collections';
import type { AnnotationReference } from '@/types/annotations';

interface Model {
  db: TestDatabase;
  /** The text of each note that was written and has not been deleted. */
  expectedNotes: Set<string>;
  undoStack: { deletion: AnnotationDeletion; noteTexts: string[] }[];
}

const wordNumber = fc.integer({ min: 1, max: 12 });
const highlightStep = fc.record({
  action: fc.constant('highlight'),
  words: fc.tuple(wordNumber, wordNumber),
});
const stepSequence = fc.array(
  fc.oneof(
    { weight: 2, arbitrary: highlightStep },
    fc.record({ action: fc.constant('delete'), index: fc.nat() }),
    fc.record({ action: fc.constant('undo') }),
  ),
  { minLength: 4, maxLength: 20 },
);

/** Adds a highlight with a note and a collection item. */
async function runHighlightStep({ db, expectedNotes }: Model, { words }) {
  const position = locateWords(Math.min(...words), Math.max(...words));
  const { id } = await db.runCommand(addHighlight, { ...position, colour: 'green' });
  await db.runCommand(saveNote, { target: { ...position, highlightId: id }, text: id });
  await db.runCommand(setCollectionMembership, {
    collectionId: 'collection-1',
    kind: 'highlight',
    refId: id,
    isMember: true,
  });
  expectedNotes.add(id);
}

async function runDeleteStep({ db, expectedNotes, undoStack }: Model, { index }) {
  const references = await listReferences(db);
  const reference = references[index % references.length];
  if (!reference) return;
  const { notes } = await selectAnnotationTables(db);
  const noteTexts = notes
    .filter((note) => [note.id, note.highlightId].includes(reference.id))
    .map((note) => note.text);
  undoStack.push({ deletion: await db.runCommand(deleteAnnotation, reference), noteTexts });
  noteTexts.forEach((text) => expectedNotes.delete(text));
}

async function runUndoStep({ db, expectedNotes, undoStack }: Model) {
  const latest = undoStack.pop();
  if (!latest) return;
  await db.runCommand(undoAnnotationDeletion, latest.deletion);
  latest.noteTexts.forEach((text) => expectedNotes.add(text));
}

const STEP_RUNNERS = { highlight: runHighlightStep, delete: runDeleteStep, undo: runUndoStep };

async function listReferences(db: TestDatabase): Promise<AnnotationReference[]> {
  const { highlights, notes } = await selectAnnotationTables(db);
  return [
    ...highlights.map(({ id }) => ({ kind: 'highlight' as const, id })),
    ...notes.map(({ id }) => ({ kind: 'note' as const, id })),
  ];
}

function assertAfterAnySequence(checkModel: (model: Model) => Promise<void>) {
  const property = fc.asyncProperty(stepSequence, async (steps) => {
    const db = await createAnnotatedDatabase({ collections: [buildCollection()] });
    const model: Model = { db, expectedNotes: new Set(), undoStack: [] };
    for (const step of steps) await STEP_RUNNERS[step.action](model, step);
    await checkModel(model);
    await db.connection.closeAsync();
  });
  return fc.assert(property, { seed: 1903, numRuns: 40 });
}

describe('after any sequence of highlights, deletions and undos', () => {
  test('no character is in two highlights', () =>
    assertAfterAnySequence(async ({ db }) => {
      const { highlights } = await selectAnnotationTables(db);
      const offsets = highlights.flatMap(({ start, end }) =>
        Array.from({ length: end - start }, (_, index) => start + index),
      );
      expect(new Set(offsets).size).toBe(offsets.length);
    }));

  test('no note is lost except by deletion', () =>
    assertAfterAnySequence(async ({ db, expectedNotes }) => {
      const { notes } = await selectAnnotationTables(db);
      expect(notes.map((note) => note.text).sort()).toEqual([...expectedNotes].sort());
    }));

  test('every collection item refers to a stored highlight', () =>
    assertAfterAnySequence(async ({ db }) => {
      const { highlights, collectionItems } = await selectAnnotationTables(db);
      expect(highlights.map(({ id }) => id)).toEqual(
        expect.arrayContaining(collectionItems.map(({ refId }) => refId)),
      );
    }));

  test('deleting any annotation and undoing it restores identical rows', () =>
    assertAfterAnySequence(async ({ db }) => {
      const expected = await selectAnnotationTables(db);
      for (const reference of await listReferences(db)) {
        const deletion = await db.runCommand(deleteAnnotation, reference);
        await db.runCommand(undoAnnotationDeletion, deletion);
        expect(await selectAnnotationTables(db)).toEqual(expected);
      }
    }));
});
