import type { SqlValue, TableName, Transaction } from '@/types/database';

/** Keeps the widest table's statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/** A row whose keys are column names. Keys come from source code, never from user input. */
type SqlRow<Row> = { [Column in keyof Row]: SqlValue };

/** Returns the first column of the first row, or 0 when it is NULL or there is no row. */
export async function selectNumber(
  transaction: Transaction,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const row = await transaction.getFirstAsync<Record<string, number | null>>(sql, parameters);
  return Object.values(row ?? {})[0] ?? 0;
}

export function countRows(transaction: Transaction, table: TableName): Promise<number> {
  return selectNumber(transaction, `SELECT COUNT(*) FROM ${table}`);
}

/** Inserts `rows`, which must all have the same keys. A duplicate key throws. */
export function insertRows<Row extends SqlRow<Row>>(
  transaction: Transaction,
  table: TableName,
  rows: readonly Row[],
): Promise<void> {
  return writeRows(transaction, table, rows, '');
}

/** Inserts or updates `rows`. Unlike `INSERT OR REPLACE`, it triggers no cascading delete. */
export function upsertRows<Row extends SqlRow<Row>>(
  transaction: Transaction,
  table: TableName,
  rows: readonly Row[],
): Promise<void> {
  const assignments = getColumns(rows).map((column) => `"${column}" = excluded."${column}"`);
  return writeRows(transaction, table, rows, `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`);
}

function getColumns<Row>(rows: readonly Row[]): (keyof Row & string)[] {
  return Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
}

async function writeRows<Row extends SqlRow<Row>>(
  transaction: Transaction,
  table: TableName,
  rows: readonly Row[],
  conflictClause: string,
): Promise<void> {
  const columns = getColumns(rows);
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const placeholders = batch.map(() => rowPlaceholders).join(', ');
    await transaction.runAsync(
      `INSERT INTO ${table} (${columnList}) VALUES ${placeholders} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}
