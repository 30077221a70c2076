import { MIGRATIONS } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';
import { countRows, insertRows, selectNumber } from '@/database/statements';
import { silenceErrorLog } from '@/test/console';
import { createTestDatabase } from '@/test/database';

const COLLECTION = { id: 'a', name: 'பேச்சு', createdAt: '2027-07-15T04:30:00.000Z' };
const ADD_COLUMN = 'ALTER TABLE collections ADD COLUMN colour TEXT';

async function createFilledDatabase() {
  const db = await createTestDatabase();
  await db.insertRows('collections', [COLLECTION]);
  return db;
}

async function insertThenThrow(transaction) {
  await insertRows(transaction, 'collections', [{ ...COLLECTION, id: 'b', name: 'b' }]);
  throw new Error('Task failed');
}

describe('opening', () => {
  test('runs a pending migration and keeps the rows', async () => {
    const db = await createFilledDatabase();

    await openDatabase(async () => db.connection, [...MIGRATIONS, ADD_COLUMN]);

    expect(await db.selectRows('collections')).toEqual([{ ...COLLECTION, colour: null }]);
  });

  test('rolls back every pending migration when one fails', async () => {
    silenceErrorLog();
    const db = await createFilledDatabase();

    const result = await openDatabase(
      async () => db.connection,
      [...MIGRATIONS, ADD_COLUMN, 'INVALID'],
    );

    expect(result).toEqual({ ok: false, errorCode: 'open-failed' });
    expect(await db.selectRows('collections')).toEqual([COLLECTION]);
    expect(await selectNumber(db.connection, 'PRAGMA user_version')).toBe(MIGRATIONS.length);
  });

  test('refuses a newer database and keeps its rows', async () => {
    const db = await createFilledDatabase();
    await db.connection.execAsync('PRAGMA user_version = 99');

    const result = await openDatabase(async () => db.connection);

    expect(result).toEqual({ ok: false, errorCode: 'newer-schema' });
    expect(await db.selectRows('collections')).toEqual([COLLECTION]);
  });

  test('turns foreign keys on', async () => {
    const db = await createTestDatabase();
    const item = { id: 'a', collectionId: 'absent', kind: 'article', refId: 'a', position: 0 };

    await expect(db.insertRows('collectionItems', [item])).rejects.toThrow('FOREIGN KEY');
  });
});

describe('a transaction that throws', () => {
  test('is rolled back', async () => {
    const db = await createTestDatabase();

    await expect(db.database.runTransaction(insertThenThrow)).rejects.toThrow('Task failed');

    expect(await db.selectRows('collections')).toEqual([]);
  });

  test('does not roll back a concurrent write', async () => {
    const db = await createTestDatabase();

    await Promise.allSettled([
      db.database.runTransaction(insertThenThrow),
      db.database.runTransaction((transaction) =>
        insertRows(transaction, 'collections', [COLLECTION]),
      ),
    ]);

    expect(await db.selectRows('collections')).toEqual([COLLECTION]);
  });

  test('is never seen by a concurrent query', async () => {
    const db = await createTestDatabase();

    const [, query] = await Promise.allSettled([
      db.database.runTransaction(insertThenThrow),
      db.database.runQuery((transaction) => countRows(transaction, 'collections')),
    ]);

    expect(query).toEqual({ status: 'fulfilled', value: 0 });
  });
});
