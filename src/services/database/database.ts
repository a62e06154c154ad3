import { createPort } from '../port';

export type SqlValue = string | number | null | Uint8Array;

export type Sql = {
  run: (statement: string, ...values: SqlValue[]) => Promise<void>;
  all: <Row>(query: string, ...values: SqlValue[]) => Promise<Row[]>;
};

/** One connection. `exec` takes several statements and no values. */
export type SqlDriver = Sql & { exec: (script: string) => Promise<void> };

export type Database = Sql & {
  /** All or nothing. Inside, use only the `sql` that is handed in: any other call waits for the end. */
  transaction: <Result>(work: (sql: SqlDriver) => Promise<Result>) => Promise<Result>;
};

export const database = createPort<Database>('database');

/** Runs one piece of work at a time, since the browser's SQLite has no exclusive transactions. */
export function createDatabase(driver: SqlDriver): Database {
  let last: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  }
  return {
    run: (statement, ...values) => inTurn(() => driver.run(statement, ...values)),
    all: (query, ...values) => inTurn(() => driver.all(query, ...values)),
    transaction: (work) =>
      inTurn(async () => {
        await driver.exec('BEGIN');
        try {
          const result = await work(driver);
          await driver.exec('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has rolled back already, and the first error is the one to report.
          await driver.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
