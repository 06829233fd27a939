import {splitIntoBatches} from '../utils/collections';

// 500 rows of the widest table stay below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 500;

/** A subquery over one parameter that holds a JSON array: `id IN ${JSON_LIST}`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** The condition for a document that is neither in Trash nor still importing. */
export const VISIBLE_DOCUMENT =
  'documents.deletedAt IS NULL AND documents.importId IS NULL';

/**
 * Inserts `rows` (arrays in the order of `columns`) with few native calls.
 * `onConflict` is an optional upsert clause.
 */
export async function insertRows(
  transaction,
  {table, columns, rows, onConflict = ''},
) {
  const placeholder = `(${columns.map(() => '?').join(',')})`;
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    await transaction.run(
      `INSERT INTO ${table} (${columns.join(',')})
       VALUES ${new Array(batch.length).fill(placeholder).join(',')} ${onConflict}`,
      // Several times faster than batch.flat().
      [].concat(...batch),
    );
  }
}

/** Builds the upsert clause that overwrites `columns` of the row with the same id. */
export function buildUpsertClause(columns) {
  const assignments = columns.map(column => `${column} = excluded.${column}`);
  return `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}
