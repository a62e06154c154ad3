import { MIGRATIONS, openDatabase } from '../../src/services/database/migrations';
import { openSqlJs } from '../support/sqlJs';

it('keeps data and its version when a migration fails halfway', async () => {
  const { driver } = await openSqlJs();
  await (await openDatabase(driver)).run("INSERT INTO documents VALUES ('kept', '{}')");
  await expect(openDatabase(driver, [...MIGRATIONS, 'DELETE FROM documents; NOT SQL'])).rejects.toThrow('syntax error');
  expect(await (await openDatabase(driver)).all('SELECT key FROM documents')).toEqual([{ key: 'kept' }]);
});

it('refuses a database from a newer release', async () => {
  const { driver } = await openSqlJs();
  await openDatabase(driver, [...MIGRATIONS, 'CREATE TABLE later (id)']);
  await expect(openDatabase(driver)).rejects.toThrow('newer version');
});
