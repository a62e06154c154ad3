import type { Sql, SqlValue } from './database';

/** Under SQLite's limit of 32,766 values a statement. */
const ROWS_PER_STATEMENT = 500;

/** Many rows to a statement, since each statement crosses to native code. `into` is a table with its columns. */
export async function insertRows(sql: Sql, into: string, rows: readonly SqlValue[][]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const marks = `(${batch[0].map(() => '?').join()})`;
    await sql.run(`INSERT INTO ${into} VALUES ${batch.map(() => marks).join()}`, ...batch.flat());
  }
}
