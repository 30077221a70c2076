import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/types/database';

const sqlJsPromise = initSqlJs();

/** Opens an in-memory SQLite database. Its rows outlive `closeAsync`, as a file's would. */
export async function openSqlJsConnection(): Promise<SqlConnection> {
  const sqlite = new (await sqlJsPromise).Database();

  async function getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = sqlite.prepare(sql, parameters);
    const rows: Row[] = [];
    try {
      while (statement.step()) rows.push(statement.getAsObject() as Row);
    } finally {
      statement.free();
    }
    return rows;
  }

  return {
    getAllAsync,
    runAsync: getAllAsync,
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      (await getAllAsync<Row>(sql, parameters))[0] ?? null,
    execAsync: async (sql) => {
      sqlite.exec(sql);
    },
    closeAsync: async () => undefined,
  };
}
