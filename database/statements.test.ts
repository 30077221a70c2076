import { countRows, insertRows, upsertRows } from '@/database/statements';
import { createTestDatabase } from '@/test/database';

const COLLECTION = { id: 'a', name: 'பேச்சு', createdAt: '2027-07-15T04:30:00.000Z' };

test('SQL syntax in a value is stored as text', async () => {
  const db = await createTestDatabase();
  const row = { ...COLLECTION, name: "'); DROP TABLE notes; --" };

  await insertRows(db.connection, 'collections', [row]);

  expect(await db.selectRows('collections')).toEqual([row]);
});

test("more values than SQLite's parameter limit are inserted", async () => {
  const db = await createTestDatabase();
  const rows = Array.from({ length: 11_001 }, (_, index) => ({
    ...COLLECTION,
    id: `${index}`,
    name: `${index}`,
  }));

  await insertRows(db.connection, 'collections', rows);

  expect(await countRows(db.connection, 'collections')).toBe(11_001);
});

test('updating a row keeps the rows that reference it', async () => {
  const db = await createTestDatabase();
  const item = { id: 'b', collectionId: 'a', kind: 'article', refId: 'c', position: 0 };
  await db.insertRows('collections', [COLLECTION]);
  await db.insertRows('collectionItems', [item]);

  await upsertRows(db.connection, 'collections', [{ ...COLLECTION, name: 'தேர்வு' }]);

  expect(await db.selectRows('collectionItems')).toEqual([item]);
});
