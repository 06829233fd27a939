// A sync record is the sync state of one folder, document, block, attachment or link.
import {buildUpsertClause, insertRows, JSON_LIST} from './sql';

const JSON_COLUMNS = ['baseSnapshot', 'pendingSnapshot', 'writeIds'];
const STATE_COLUMNS = [
  'documentId',
  'isDirty',
  'isPurged',
  'deferredDeletion',
  'serverTag',
  ...JSON_COLUMNS,
];
const COLUMNS = ['id', 'type', ...STATE_COLUMNS];

function decodeRow(row) {
  JSON_COLUMNS.forEach(column => {
    row[column] = JSON.parse(row[column]);
  });
  return Object.assign(row, {
    isDirty: row.isDirty === 1,
    isPurged: row.isPurged === 1,
  });
}

function encodeColumn(column, value = null) {
  if (column === 'isDirty' || column === 'isPurged') {
    return value ? 1 : 0;
  }
  return value !== null && JSON_COLUMNS.includes(column)
    ? JSON.stringify(value)
    : value;
}

/** Returns the sync records selected by `clause`, the SQL after FROM. */
export async function selectSyncRecords(reader, clause, params) {
  const rows = await reader.getAll(
    `SELECT syncRecords.rowid AS rowId, syncRecords.* FROM syncRecords ${clause}`,
    params,
  );
  return rows.map(decodeRow);
}

export const getSyncRecords = (reader, ids) =>
  selectSyncRecords(reader, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);

/** Inserts or replaces complete sync records; an omitted field is null or false. */
export const saveSyncRecords = (transaction, syncRecords) =>
  insertRows(transaction, {
    table: 'syncRecords',
    columns: COLUMNS,
    rows: syncRecords.map(syncRecord =>
      COLUMNS.map(column => encodeColumn(column, syncRecord[column])),
    ),
    onConflict: buildUpsertClause(STATE_COLUMNS),
  });

/** Sets the base of a record that has no server version yet. */
export const setInitialBase = (transaction, id, fields) =>
  transaction.run(
    `UPDATE syncRecords SET baseSnapshot = ?
     WHERE id = ? AND serverTag IS NULL AND pendingSnapshot IS NULL`,
    [JSON.stringify(fields), id],
  );
