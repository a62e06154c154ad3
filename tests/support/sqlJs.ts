import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { database, type SqlDriver } from '../../src/services/database/database';
import { openDatabase } from '../../src/services/database/migrations';
import { loadSavedStores } from '../../src/store/savedStore';

/** Real SQLite, in memory. `bytes` is a database file to open. */
export async function openSqlJs(bytes?: Uint8Array) {
  const connection = new (await initSqlJs()).Database(bytes);
  const driver: SqlDriver = {
    exec: async (script) => void connection.exec(script),
    run: async (statement, ...values) => void connection.run(statement, values),
    async all(query, ...values) {
      const [result] = connection.exec(query, values);
      return (result?.values ?? []).map((row) =>
        Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
      );
    },
  };
  return { driver, connection };
}

/** Gives the app a database, as at start-up, and loads the saved stores from it. */
export async function provideDatabase(bytes?: Uint8Array) {
  const opened = await openSqlJs(bytes);
  database.provide(await openDatabase(opened.driver));
  await loadSavedStores();
  return opened;
}
