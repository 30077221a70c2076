import { saveNote } from '@/database/commands/saveNote';
import { createAnnotatedDatabase } from '@/test/annotations';
import { buildHighlight, buildNote } from '@/test/factories/annotations';

const TARGET = { articleId: 'midday-meals', paragraph: 3, highlightId: 'highlight-1' };

test('a new note is linked to its highlight', async () => {
  const db = await createAnnotatedDatabase({ highlights: [buildHighlight()] });

  await db.runCommand(saveNote, { target: TARGET, text: ' test ' });

  expect(await db.selectRows('notes')).toMatchObject([{ ...TARGET, text: 'test' }]);
});

test('a new note whose highlight is gone attaches to the paragraph', async () => {
  const db = await createAnnotatedDatabase({});

  await db.runCommand(saveNote, { target: TARGET, text: 'test' });

  expect(await db.selectRows('notes')).toMatchObject([{ paragraph: 3, highlightId: null }]);
});

test('an edit changes only text and updatedAt', async () => {
  const db = await createAnnotatedDatabase({ notes: [buildNote()] });

  await db.runCommand(saveNote, { target: { noteId: 'note-1' }, text: 'புதியது' });

  expect(await db.selectRows('notes')).toEqual([
    buildNote({ text: 'புதியது', updatedAt: '2027-07-15T04:30:00.000Z' }),
  ]);
});

test.each([
  [0, 'invalid-text'],
  [1, 'saved'],
  [2000, 'saved'],
  [2001, 'invalid-text'],
])('a note of %i letters is %s', async (letterCount, expected) => {
  const db = await createAnnotatedDatabase({});

  const text = ` ${'கி'.repeat(letterCount)}\n`;

  expect(await db.runCommand(saveNote, { target: TARGET, text })).toBe(expected);
});
