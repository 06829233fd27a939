// A pending snapshot is the version of a record on its way to the server. It is
// stored before the request, so that a lost response can be recognized later.
import {listPushableRecords} from '../database/sync_outbox';
import {getSyncRecords, saveSyncRecords} from '../database/sync_records';
import {getSyncState, updateSyncState} from '../database/sync_state';
import {indexById} from '../utils/collections';
import {isSameValue} from './merge_fields';
import {
  getRecordsById,
  getSyncedFields,
  RECORD_SCHEMA_VERSION,
} from './record_fields';

const MAX_WRITE_IDS = 20;
const REFUSAL_CODES = new Set(['quotaExceeded', 'rejected']);

const createShortId = transaction => transaction.createId().slice(-12);

async function createWriteId(transaction) {
  let {deviceId} = await getSyncState(transaction);
  if (deviceId === null) {
    deviceId = createShortId(transaction);
    await updateSyncState(transaction, {deviceId});
  }
  return `${deviceId}:${createShortId(transaction)}`;
}

// Only the last write of each device is kept, so that a long editing session on
// one device cannot displace the write id that another still has to find.
function appendWriteId(writeIds, writeId) {
  const devicePrefix = writeId.slice(0, writeId.indexOf(':') + 1);
  const otherIds = (writeIds ?? []).filter(id => !id.startsWith(devicePrefix));
  return [...otherIds, writeId].slice(-MAX_WRITE_IDS);
}

function prepareRecord(syncRecord, stored, writeId) {
  const {type, serverTag, baseSnapshot, pendingSnapshot, isPurged} = syncRecord;
  // The file of a deleted attachment is gone, so that snapshot cannot be resent.
  if (pendingSnapshot && (stored || type !== 'attachment')) {
    return {...syncRecord, isResent: true};
  }
  const fields = getSyncedFields(type, stored);
  if (
    !pendingSnapshot &&
    serverTag !== null &&
    isSameValue(fields, baseSnapshot)
  ) {
    return {...syncRecord, isDirty: false};
  }
  const writeIds = appendWriteId(syncRecord.writeIds, writeId);
  return {...syncRecord, pendingSnapshot: {fields, writeIds, isPurged}};
}

/**
 * Stores the pending snapshots of the next page of `stage`. Returns null after
 * the last page, else `{entries, lastRowId}` with entries `{record, stored, isResent}`.
 */
export async function prepareBatch(transaction, page) {
  const syncRecords = await listPushableRecords(transaction, page);
  if (syncRecords.length === 0) {
    return null;
  }
  const storedRecords = await getRecordsById(transaction, syncRecords);
  const writeId = await createWriteId(transaction);
  const prepared = syncRecords.map(syncRecord =>
    prepareRecord(syncRecord, storedRecords.get(syncRecord.id), writeId),
  );
  await saveSyncRecords(transaction, prepared);
  return {
    lastRowId: syncRecords.at(-1).rowId,
    entries: prepared
      .filter(syncRecord => syncRecord.isDirty)
      .map(({id, type, serverTag, pendingSnapshot, isResent}) => ({
        record: {
          id,
          type,
          schemaVersion: RECORD_SCHEMA_VERSION,
          serverTag,
          ...pendingSnapshot,
        },
        stored: storedRecords.get(id),
        isResent,
      })),
  };
}

function applyResult(syncRecord, {status, serverTag, code}, stored) {
  if (status === 'saved') {
    const {fields, writeIds} = syncRecord.pendingSnapshot;
    const isDirty = !isSameValue(
      getSyncedFields(syncRecord.type, stored),
      fields,
    );
    return {
      ...syncRecord,
      serverTag,
      writeIds,
      baseSnapshot: fields,
      pendingSnapshot: null,
      isDirty,
    };
  }
  if (status === 'missing') {
    return {...syncRecord, serverTag: null};
  }
  // A refused snapshot was not committed, so the next push can send the current version.
  return REFUSAL_CODES.has(code)
    ? {...syncRecord, pendingSnapshot: null}
    : syncRecord;
}

/**
 * Stores the per-record results of a push, and returns those that still matter.
 * A record edited meanwhile stays dirty.
 */
export async function saveResults(transaction, results) {
  const resultsById = indexById(results);
  const syncRecords = await getSyncRecords(transaction, [
    ...resultsById.keys(),
  ]);
  const storedRecords = await getRecordsById(transaction, syncRecords);
  await saveSyncRecords(
    transaction,
    syncRecords.map(syncRecord =>
      applyResult(
        syncRecord,
        resultsById.get(syncRecord.id),
        storedRecords.get(syncRecord.id),
      ),
    ),
  );
  // An attachment that is deleted during its upload is rejected for its missing file.
  const abandonedIds = syncRecords
    .filter(
      ({id, pendingSnapshot}) =>
        pendingSnapshot.fields && !storedRecords.has(id),
    )
    .map(({id}) => id);
  return results.filter(
    ({id, code}) => code !== 'rejected' || !abandonedIds.includes(id),
  );
}
