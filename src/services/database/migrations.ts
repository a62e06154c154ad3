import { InputError } from '../../lib/basics/inputError';
import { createDatabase, type Database, type SqlDriver } from './database';
import { CORE_SCHEMA } from './schema/core';

/** The database's format version is the number of these that have run. A released one never changes: add another. */
export const MIGRATIONS: readonly string[] = [CORE_SCHEMA];

export async function openDatabase(driver: SqlDriver, migrations = MIGRATIONS): Promise<Database> {
  await driver.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  const opened = createDatabase(driver);
  const [{ user_version: version }] = await opened.all<{ user_version: number }>('PRAGMA user_version');
  if (version > migrations.length)
    throw new InputError('Your data was saved by a newer version of the app. Update the app to open it.');
  for (let next = version; next < migrations.length; next++) {
    await opened.transaction((sql) => sql.exec(`${migrations[next]}; PRAGMA user_version = ${next + 1}`));
  }
  return opened;
}
