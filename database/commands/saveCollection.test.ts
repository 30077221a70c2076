import { saveCollection } from '@/database/commands/saveCollection';
import { createAnnotatedDatabase } from '@/test/annotations';
import { buildCollection } from '@/test/factories/collections';

test.each([
  ['outer whitespace', 'Reforms', ' Reforms '],
  ['case', 'Reforms', 'rEFORMS'],
  ['full case folding', 'Straße', 'STRASSE'],
  ['normalization', 'போட்டி', 'போட்டி'.normalize('NFD')],
])('a name that differs only in %s is a duplicate', async (_, storedName, name) => {
  const db = await createAnnotatedDatabase({
    collections: [buildCollection({ name: storedName })],
  });

  expect(await db.runCommand(saveCollection, { name })).toBe('duplicate-name');
});

test.each([
  [0, 'invalid-name'],
  [40, 'saved'],
  [41, 'invalid-name'],
])('a name of %i letters is %s', async (letterCount, expected) => {
  const db = await createAnnotatedDatabase({});

  expect(await db.runCommand(saveCollection, { name: 'கி'.repeat(letterCount) })).toBe(expected);
});

test('a rename can change only the case', async () => {
  const db = await createAnnotatedDatabase({ collections: [buildCollection({ name: 'exam' })] });

  await db.runCommand(saveCollection, { collectionId: 'collection-1', name: 'Exam' });

  expect(await db.selectRows('collections')).toEqual([buildCollection({ name: 'Exam' })]);
});

test("a rename cannot take another collection's name", async () => {
  const db = await createAnnotatedDatabase({
    collections: [buildCollection(), buildCollection({ id: 'other', name: 'exam' })],
  });

  const result = await db.runCommand(saveCollection, {
    collectionId: 'collection-1',
    name: 'exam',
  });

  expect(result).toBe('duplicate-name');
});
