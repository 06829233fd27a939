// A pull is unordered, so a tombstone can be judged only when the pull is complete.
import {deleteRecords} from '../database/records';
import {
  filterEditedDocumentIds,
  filterExistingDocumentIds,
  filterReferencedAttachmentIds,
  getRedundantBlockIds,
  listDeferredDeletions,
  listDeferredTypes,
  listPurgedDocumentsWithBlocks,
} from '../database/sync_deletions';
import {saveSyncRecords} from '../database/sync_records';
import {mergeRecord} from './merge_record';
import {removeAttachmentFiles} from './record_assets';
import {getRecordsById, getSyncedFields} from './record_fields';
import {restorePurgedDocument} from './restore_purged_document';

const BATCH_SIZE = 200;
// Documents decide for their children, and blocks for their attachments.
const TYPE_ORDER = ['document', 'block', 'attachment', 'link', 'folder'];

// Each returns the ids of the records that other records still depend on.
const DEPENDENCY_FILTERS = {
  document: filterEditedDocumentIds,
  attachment: filterReferencedAttachmentIds,
};

async function createRetentionCheck(transaction, type, syncRecords) {
  const ids = syncRecords.map(syncRecord => syncRecord.id);
  const requiredIds = await DEPENDENCY_FILTERS[type]?.(transaction, ids);
  const purgedChildren = syncRecords.filter(
    ({deferredDeletion}) => type !== 'document' && deferredDeletion === 'purge',
  );
  const documentIds = await filterExistingDocumentIds(
    transaction,
    purgedChildren.map(({documentId}) => documentId),
  );
  // A device that missed a conflict can upload the losing text as the original again.
  const redundantIds = await getRedundantBlockIds(transaction, [
    ...documentIds,
  ]);
  const isPurgeCancelled = ({id, documentId, deferredDeletion}) =>
    deferredDeletion === 'purge' &&
    documentIds.has(documentId) &&
    !redundantIds.has(id);

  return (syncRecord, local) =>
    Boolean(requiredIds?.has(syncRecord.id)) ||
    isPurgeCancelled(syncRecord) ||
    mergeRecord(type, {base: syncRecord.baseSnapshot, local, remote: null})
      .fields !== null;
}

async function applyBatch(transaction, type) {
  const syncRecords = await listDeferredDeletions(
    transaction,
    type,
    BATCH_SIZE,
  );
  const storedRecords = await getRecordsById(transaction, syncRecords);
  const isRetained = await createRetentionCheck(transaction, type, syncRecords);
  const retainedIds = new Set();
  for (const syncRecord of syncRecords) {
    const stored = storedRecords.get(syncRecord.id);
    if (stored && isRetained(syncRecord, getSyncedFields(type, stored))) {
      retainedIds.add(stored.id);
      if (type === 'document') {
        await restorePurgedDocument(transaction, stored.id, stored);
      }
    }
  }
  const deletedIds = [...storedRecords.keys()].filter(
    id => !retainedIds.has(id),
  );
  const deletedRecords = await deleteRecords(transaction, type, deletedIds, {
    isDirty: false,
  });
  await saveSyncRecords(
    transaction,
    syncRecords.map(syncRecord => ({
      ...syncRecord,
      baseSnapshot: null,
      deferredDeletion: null,
      isDirty: retainedIds.has(syncRecord.id),
    })),
  );
  return {deletedRecords, hasMore: syncRecords.length === BATCH_SIZE};
}

async function applyType({database, files}, type) {
  let batch;
  do {
    batch = await database.write(transaction => applyBatch(transaction, type), {
      origin: 'sync',
    });
    if (type === 'attachment') {
      await removeAttachmentFiles(files, batch.deletedRecords);
    }
  } while (batch.hasMore);
}

// A purge deletes every block that this device has. A block that exists
// afterwards came from another device, and the purge did not cover it.
async function restoreDocumentsWithBlocks(transaction) {
  for (const {id, baseSnapshot} of await listPurgedDocumentsWithBlocks(
    transaction,
  )) {
    await restorePurgedDocument(transaction, id, baseSnapshot);
  }
}

/**
 * Applies the tombstones of a complete pull. A record is retained, and pushed
 * again, when it holds an edit that the deleting device never saw. A document
 * that is retained after a purge keeps all of its children.
 */
export async function applyDeletions(context) {
  const {database, flushDrafts} = context;
  const types = await database.read(listDeferredTypes);
  if (types.length > 0) {
    await flushDrafts();
  }
  for (const type of TYPE_ORDER.filter(name => types.includes(name))) {
    await applyType(context, type);
  }
  await database.write(restoreDocumentsWithBlocks, {origin: 'sync'});
}
