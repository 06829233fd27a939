// A sync record is the sync state of one folder, document, block, attachment or link.
import {buildUpsertClause, insertRows, JSON_LIST} from './sql';

const STATE_COLUMNS = [
  'documentId',
  'isDirty',
  'isPurged',
  'deferredDeletion',
  'serverTag',
  'baseSnapshot',
  'pendingSnapshot',
  'writeIds',
];

const encodeJson = value => (value ? JSON.stringify(value) : null);

// In the order of id, type and STATE_COLUMNS.
const encodeRow = syncRecord => [
  syncRecord.id,
  syncRecord.type,
  syncRecord.documentId ?? null,
  syncRecord.isDirty ? 1 : 0,
  syncRecord.isPurged ? 1 : 0,
  syncRecord.deferredDeletion ?? null,
  syncRecord.serverTag ?? null,
  encodeJson(syncRecord.baseSnapshot),
  encodeJson(syncRecord.pendingSnapshot),
  encodeJson(syncRecord.writeIds),
];

const decodeRow = row =>
  Object.assign(row, {
    isDirty: row.isDirty === 1,
    isPurged: row.isPurged === 1,
    baseSnapshot: JSON.parse(row.baseSnapshot),
    pendingSnapshot: JSON.parse(row.pendingSnapshot),
    writeIds: JSON.parse(row.writeIds),
  });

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

/** Returns the `remoteRecords` whose `serverTag` is not the one that this device last saw. */
export async function filterUnseenRecords(reader, remoteRecords) {
  const rows = await reader.getAll(
    `SELECT key FROM json_each(?) WHERE NOT EXISTS (
       SELECT 1 FROM syncRecords WHERE syncRecords.id = value ->> 0 AND serverTag = value ->> 1)`,
    [JSON.stringify(remoteRecords.map(({id, serverTag}) => [id, serverTag]))],
  );
  return rows.map(row => remoteRecords[row.key]);
}

/** Inserts or replaces complete sync records; an omitted field is null or false. */
export const saveSyncRecords = (transaction, syncRecords) =>
  insertRows(transaction, {
    table: 'syncRecords',
    columns: ['id', 'type', ...STATE_COLUMNS],
    rows: syncRecords.map(encodeRow),
    onConflict: buildUpsertClause(STATE_COLUMNS),
  });

/** Sets the base of a record that has no server version yet. */
export const setInitialBase = (transaction, id, fields) =>
  transaction.run(
    `UPDATE syncRecords SET baseSnapshot = ?
     WHERE id = ? AND serverTag IS NULL AND pendingSnapshot IS NULL`,
    [JSON.stringify(fields), id],
  );
