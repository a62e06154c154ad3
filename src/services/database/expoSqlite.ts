import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from './database';

/** The same on phones and in the browser, which has only the async calls. */
export async function openExpoSqlite(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync('marine.db');
  return {
    exec: (script) => connection.execAsync(script),
    run: async (statement, ...values) => void (await connection.runAsync(statement, values)),
    all: (query, ...values) => connection.getAllAsync(query, values),
  };
}
