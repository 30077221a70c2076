import { openDatabaseAsync } from 'expo-sqlite';

import { MIGRATIONS } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';
import { upsertSettings } from '@/database/repositories/settings';
import { interceptStatements } from '@/dev/interceptStatements';
import { insertSampleData } from '@/dev/sampleData';
import { insertHeavyUsage } from '@/dev/sampleData/heavyUsage';
import type { SqlConnection } from '@/types/database';
import { DEFAULT_SETTINGS, settingsSchema } from '@/types/settings';

/** Opens an in-memory database with the data, settings and faults that `parameters` describe. */
export async function openScenarioConnection(
  parameters: URLSearchParams,
  now: Date,
  getRandom: () => number,
): Promise<SqlConnection> {
  const connection = await openDatabaseAsync(':memory:', { useNewConnection: true });
  const result = await openDatabase(async () => connection);
  if (!result.ok) throw new Error(`Cannot migrate the scenario database: ${result.errorCode}`);

  const overrides: object = JSON.parse(parameters.get('settings') ?? '{}');
  await result.database.runTransaction(async (transaction) => {
    await upsertSettings(transaction, settingsSchema.parse({ ...DEFAULT_SETTINGS, ...overrides }));
    if (parameters.get('data') === 'sample') await insertSampleData(transaction, now);
    if (parameters.get('data') === 'heavy') await insertHeavyUsage(transaction, 1, now, getRandom);
  });
  if (parameters.get('data') === 'newer') {
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  }

  const failSql = parameters.get('failSql');
  const blockSql = parameters.get('blockSql');
  return interceptStatements(connection, async (sql) => {
    if (failSql && sql.includes(failSql)) throw new Error(`Injected failure for: ${failSql}`);
    if (blockSql && sql.includes(blockSql)) await new Promise(() => undefined);
  });
}
