import type { SqlConnection } from '@/types/database';

/** Wraps `connection` so that `beforeStatement` can fail a statement by throwing, or delay it. */
export function interceptStatements(
  connection: SqlConnection,
  beforeStatement: (sql: string) => void | Promise<void>,
): SqlConnection {
  async function runStatement<Result>(sql: string, run: () => Promise<Result>): Promise<Result> {
    await beforeStatement(sql);
    return run();
  }
  return {
    execAsync: (sql) => runStatement(sql, () => connection.execAsync(sql)),
    runAsync: (sql, values) => runStatement(sql, () => connection.runAsync(sql, values)),
    getAllAsync: (sql, values) => runStatement(sql, () => connection.getAllAsync(sql, values)),
    getFirstAsync: (sql, values) => runStatement(sql, () => connection.getFirstAsync(sql, values)),
    closeAsync: () => connection.closeAsync(),
  };
}
