import {JSON_LIST} from './sql';
import {selectSyncRecords} from './sync_records';

async function filterIds(reader, ids, condition) {
  const rows = await reader.getAll(
    `SELECT value FROM ${JSON_LIST} WHERE ${condition}`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(row => row.value));
}

/** Returns the types that have a deferred deletion. */
export async function listDeferredTypes(reader) {
  const rows = await reader.getAll(
    'SELECT DISTINCT type FROM syncRecords WHERE deferredDeletion IS NOT NULL',
  );
  return rows.map(row => row.type);
}

export const listDeferredDeletions = (reader, type, limit) =>
  selectSyncRecords(
    reader,
    'WHERE deferredDeletion IS NOT NULL AND type = ? LIMIT ?',
    [type, limit],
  );

export const filterExistingDocumentIds = (reader, ids) =>
  filterIds(reader, ids, 'EXISTS (SELECT 1 FROM documents WHERE id = value)');

/** Returns the Set of the `ids` of documents that have an unpushed block. */
export const filterEditedDocumentIds = (reader, ids) =>
  filterIds(
    reader,
    ids,
    `EXISTS (SELECT 1 FROM blocks CROSS JOIN syncRecords USING (id)
       WHERE blocks.documentId = value AND isDirty = 1)`,
  );

/** Returns the Set of the `ids` of attachments that a block shows. */
export const filterReferencedAttachmentIds = (reader, ids) =>
  filterIds(
    reader,
    ids,
    `EXISTS (SELECT 1 FROM attachments CROSS JOIN blocks USING (documentId)
       WHERE attachments.id = value AND content ->> 'attachmentId' = value)`,
  );

/**
 * Returns the Set of the blocks that repeat the other side of a conflict in
 * `documentIds`. Of an equal pair that is the copy, unless only the original
 * has a deferred deletion.
 */
export async function getRedundantBlockIds(reader, documentIds) {
  const rows = await reader.getAll(
    `SELECT iif(deferredDeletion IS NULL, original.id, copy.id) AS id FROM blocks AS copy
     CROSS JOIN blocks AS original ON original.id = copy.content ->> 'conflictOf'
     CROSS JOIN syncRecords ON syncRecords.id = copy.id
     WHERE copy.documentId IN ${JSON_LIST}
       AND copy.content ->> 'text' IS original.content ->> 'text'
       AND copy.content ->> 'attachmentId' IS original.content ->> 'attachmentId'`,
    [JSON.stringify(documentIds)],
  );
  return new Set(rows.map(row => row.id));
}

/** Returns the sync records of documents that this device purged, and that have blocks again. */
export const listPurgedDocumentsWithBlocks = reader =>
  selectSyncRecords(
    reader,
    `WHERE isPurged = 1 AND type = 'document'
       AND EXISTS (SELECT 1 FROM blocks WHERE blocks.documentId = syncRecords.id)`,
  );
