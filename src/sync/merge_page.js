import {saveRecords} from '../database/records';
import {
  filterUnseenRecords,
  getSyncRecords,
  saveSyncRecords,
  setInitialBase,
} from '../database/sync_records';
import {getAttachmentLocalPath} from '../utils/attachment_paths';
import {groupItems, indexById} from '../utils/collections';
import {saveConflictCopy} from './conflict_copies';
import {isSameValue} from './merge_fields';
import {mergeRecord} from './merge_record';
import {getRecordsById, getSyncedFields} from './record_fields';
import {hasValidFields} from './record_validation';

// A push can commit and lose its response. Its write id then shows in the remote record.
const isSnapshotCommitted = ({pendingSnapshot}, remote) =>
  Boolean(pendingSnapshot) &&
  remote.writeIds.includes(pendingSnapshot.writeIds.at(-1));

function getLocalFields(type, id, fields, stored) {
  if (type === 'attachment') {
    return {
      localPath:
        stored?.localPath ?? getAttachmentLocalPath(id, fields.fileName),
    };
  }
  return type === 'document' ? {version: (stored?.version ?? 0) + 1} : {};
}

// Returns the new `syncRecord`, the `record` to store if it changes, and the `losingBody`.
function mergeRemoteRecord(remote, {stored, previous = {}, isFocused, now}) {
  const {id, type, serverTag, writeIds} = remote;
  const isCommitted = isSnapshotCommitted(previous, remote);
  const base = isCommitted
    ? previous.pendingSnapshot.fields
    : (previous.baseSnapshot ?? null);
  const local = getSyncedFields(type, stored);
  const syncRecord = {
    id,
    type,
    serverTag,
    writeIds,
    documentId: previous.documentId,
  };

  if (!hasValidFields(remote)) {
    // The local version, if there is one, replaces the unreadable record.
    return {syncRecord: {...syncRecord, isDirty: local !== null}};
  }
  if (remote.fields === null) {
    const deferral = local && {
      baseSnapshot: base,
      isDirty: !isSameValue(base, local),
      deferredDeletion: remote.isPurged ? 'purge' : 'delete',
    };
    return {
      syncRecord: {
        ...syncRecord,
        isPurged: isCommitted && previous.isPurged,
        ...deferral,
      },
    };
  }

  const remoteFields = getSyncedFields(type, remote.fields);
  const {fields, losingBody} = mergeRecord(type, {
    base,
    local,
    remote: remoteFields,
    isLocalPreferred: isFocused,
    now,
  });
  return {
    syncRecord: {
      ...syncRecord,
      documentId:
        type === 'document' ? id : (fields ?? remoteFields).documentId,
      baseSnapshot: remoteFields,
      isDirty: !isSameValue(fields, remoteFields),
      isPurged: fields === null && previous.isPurged,
    },
    record: isSameValue(fields, local)
      ? null
      : {...fields, ...getLocalFields(type, id, fields, stored), id},
    losingBody,
    fields,
  };
}

async function saveLosingBody(transaction, {syncRecord, fields, losingBody}) {
  const {id, documentId} = syncRecord;
  const copy = await saveConflictCopy(transaction, {
    originalId: id,
    documentId,
    sortKey: fields.sortKey,
    losingBody,
  });
  // Another device can make the same copy, and this is then their common body.
  await setInitialBase(transaction, copy.id, {
    ...getSyncedFields('block', copy),
    updatedAt: null,
  });
}

/**
 * Merges one pulled page into the database. Tombstones wait for applyDeletions.
 * The blocks and titles in `focusedIds` hold a caret, and win their conflicts.
 */
export async function mergePage(transaction, remoteRecords, focusedIds) {
  // A pull also returns what this device pushed.
  const changedRecords = await filterUnseenRecords(transaction, remoteRecords);
  if (changedRecords.length === 0) {
    return;
  }

  const syncRecords = indexById(
    await getSyncRecords(
      transaction,
      changedRecords.map(remote => remote.id),
    ),
  );
  const storedRecords = await getRecordsById(transaction, changedRecords);
  const results = changedRecords.map(remote =>
    mergeRemoteRecord(remote, {
      stored: storedRecords.get(remote.id),
      previous: syncRecords.get(remote.id),
      isFocused: focusedIds.includes(remote.id),
      now: transaction.now,
    }),
  );
  const changedResults = results.filter(result => result.record);
  for (const [type, group] of groupItems(
    changedResults,
    result => result.syncRecord.type,
  )) {
    await saveRecords(
      transaction,
      type,
      group.map(result => result.record),
      {isDirty: false},
    );
  }
  await saveSyncRecords(
    transaction,
    results.map(result => result.syncRecord),
  );
  for (const result of results.filter(({losingBody}) => losingBody)) {
    await saveLosingBody(transaction, result);
  }
}
