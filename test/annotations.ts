import { createTestDatabase, type TestDatabase } from '@/test/database';
import type { AnnotationRows } from '@/types/annotations';
import type { Collection } from '@/types/collections';

type StoredRows = AnnotationRows & { collections: Collection[] };

/** In an order that satisfies the foreign keys. */
const TABLES = ['bookmarks', 'highlights', 'notes', 'collections', 'collectionItems'] as const;

export async function createAnnotatedDatabase(rows: Partial<StoredRows>) {
  const db = await createTestDatabase();
  for (const table of TABLES) await db.insertRows(table, rows[table] ?? []);
  return db;
}

/** Returns every annotation and collection row, ordered by id. */
export async function selectAnnotationTables(db: TestDatabase) {
  const rows = {};
  for (const table of TABLES) {
    rows[table] = await db.connection.getAllAsync(`SELECT * FROM ${table} ORDER BY id`, []);
  }
  return rows as StoredRows;
}

export async function selectOrderedRefIds(db: TestDatabase) {
  const { collectionItems } = await selectAnnotationTables(db);
  return collectionItems
    .sort((first, second) => first.position - second.position)
    .map((item) => item.refId);
}
