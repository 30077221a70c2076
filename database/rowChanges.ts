import type { TableName, Transaction } from '@/types/database';

interface IdentifiedRow {
  id: string;
}

/** Returns the rows of `after` that are new or differ from `before`, and the rows that are gone. */
export function diffRows<Row extends IdentifiedRow>(
  before: readonly Row[],
  after: readonly Row[],
): { changed: Row[]; removed: Row[] } {
  const storedById = new Map(before.map((row) => [row.id, row]));
  const keptIds = new Set(after.map((row) => row.id));
  return {
    changed: after.filter((row) => !isSameRow(row, storedById.get(row.id))),
    removed: before.filter((row) => !keptIds.has(row.id)),
  };
}

function isSameRow<Row extends IdentifiedRow>(row: Row, stored: Row | undefined): boolean {
  const columns = Object.keys(row) as (keyof Row)[];
  return columns.every((column) => row[column] === stored?.[column]);
}

export async function deleteRows(
  transaction: Transaction,
  table: TableName,
  rows: readonly IdentifiedRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await transaction.runAsync(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(rows.map((row) => row.id)),
  ]);
}
