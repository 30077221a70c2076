import { addHighlight } from '@/database/commands/addHighlight';
import { recolourHighlight } from '@/database/commands/recolourHighlight';
import { createAnnotatedDatabase, selectAnnotationTables } from '@/test/annotations';
import { buildHighlight, buildNote, locateWords } from '@/test/factories/annotations';
import { buildCollection, buildHighlightItem } from '@/test/factories/collections';

function createDatabaseWithHighlight(firstWord: number, lastWord: number) {
  return createAnnotatedDatabase({
    highlights: [buildHighlight(locateWords(firstWord, lastWord))],
    notes: [buildNote({ highlightId: 'highlight-1' })],
    collections: [buildCollection()],
    collectionItems: [buildHighlightItem()],
  });
}

test('a partial overlap trims the old highlight to whole words', async () => {
  const db = await createDatabaseWithHighlight(1, 6);

  await db.runCommand(addHighlight, { ...locateWords(4, 9), colour: 'pink' });

  expect(await db.selectRows('highlights')).toMatchObject([
    { ...locateWords(1, 3), colour: 'yellow', excerpt: 'பள்ளியில் உணவு வழங்கும்' },
    { ...locateWords(4, 9), colour: 'pink' },
  ]);
});

test('a highlight inside another splits it', async () => {
  const db = await createDatabaseWithHighlight(1, 6);

  await db.runCommand(addHighlight, { ...locateWords(3, 4), colour: 'blue' });

  expect(await db.selectRows('highlights')).toMatchObject([
    { ...locateWords(1, 2), colour: 'yellow' },
    { ...locateWords(5, 6), colour: 'yellow' },
    { ...locateWords(3, 4), colour: 'blue' },
  ]);
});

test.each([
  ['split', locateWords(3, 4), locateWords(1, 2)],
  ['trimmed start', locateWords(1, 4), locateWords(5, 6)],
])('after a %s, the first fragment has the note and the item', async (_, added, expected) => {
  const db = await createDatabaseWithHighlight(1, 6);

  await db.runCommand(addHighlight, { ...added, colour: 'blue' });

  const { highlights, notes, collectionItems } = await selectAnnotationTables(db);
  expect(highlights.find(({ id }) => id === notes[0].highlightId)).toMatchObject(expected);
  expect(highlights.find(({ id }) => id === collectionItems[0].refId)).toMatchObject(expected);
});

test('a covered highlight passes its note and collection item to the new one', async () => {
  const db = await createDatabaseWithHighlight(3, 5);

  const { id } = await db.runCommand(addHighlight, { ...locateWords(1, 8), colour: 'green' });

  expect(await selectAnnotationTables(db)).toMatchObject({
    highlights: [{ id, ...locateWords(1, 8), colour: 'green' }],
    notes: [{ highlightId: id }],
    collectionItems: [{ refId: id }],
  });
});

test('two covered highlights of one collection become one item at the earlier position', async () => {
  const db = await createAnnotatedDatabase({
    highlights: [
      buildHighlight({ id: 'first', ...locateWords(1, 2) }),
      buildHighlight({ id: 'second', ...locateWords(4, 5) }),
    ],
    collections: [buildCollection()],
    collectionItems: [
      buildHighlightItem({ id: 'item-1', refId: 'first', position: 4 }),
      buildHighlightItem({ id: 'item-2', refId: 'second', position: 2 }),
    ],
  });

  const { id } = await db.runCommand(addHighlight, { ...locateWords(1, 8), colour: 'green' });

  expect(await db.selectRows('collectionItems')).toMatchObject([{ refId: id, position: 2 }]);
});

test('an unanchored highlight takes no part in an overlap', async () => {
  const unanchored = buildHighlight({ excerpt: 'நீக்கப்பட்ட தொடர்' });
  const db = await createAnnotatedDatabase({ highlights: [unanchored] });

  await db.runCommand(addHighlight, { ...locateWords(1, 8), colour: 'green' });

  expect(await db.selectRows('highlights')).toContainEqual(unanchored);
});

test('a failed write leaves the overlapped rows unchanged', async () => {
  const db = await createDatabaseWithHighlight(3, 5);
  const expected = await selectAnnotationTables(db);
  db.failStatements(/DELETE FROM highlights/);

  const write = db.runCommand(addHighlight, { ...locateWords(1, 8), colour: 'green' });

  await expect(write).rejects.toThrow('Injected failure');
  expect(await selectAnnotationTables(db)).toEqual(expected);
});

test.each([{ end: 0 }, { end: 9999 }, { paragraph: 99 }])(
  'rejects the position %j',
  async (invalid) => {
    const db = await createAnnotatedDatabase({});

    const write = db.runCommand(addHighlight, { ...locateWords(1, 2), ...invalid, colour: 'blue' });

    await expect(write).rejects.toThrow(RangeError);
  },
);

test('recolouring changes only the colour', async () => {
  const db = await createAnnotatedDatabase({ highlights: [buildHighlight()] });

  await db.runCommand(recolourHighlight, { highlightId: 'highlight-1', colour: 'pink' });

  expect(await db.selectRows('highlights')).toEqual([buildHighlight({ colour: 'pink' })]);
});
