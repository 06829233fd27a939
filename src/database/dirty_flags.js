import {JSON_LIST} from './sql';
import {RECORD_TYPES} from './record_types';

const NEVER_PUSHED = 'serverTag IS NULL AND pendingSnapshot IS NULL';
const DOCUMENT_ID_COLUMNS = {folder: 'NULL', document: 'id'};

const encodeIds = records => JSON.stringify(records.map(record => record.id));

/** Flags stored records for the next push. */
export function markRecordsDirty(transaction, type, records) {
  return transaction.run(
    `INSERT INTO syncRecords (id, type, documentId, isDirty)
     SELECT id, ?, ${DOCUMENT_ID_COLUMNS[type] ?? 'documentId'}, 1
     FROM ${RECORD_TYPES[type].table} WHERE id IN ${JSON_LIST}
     ON CONFLICT (id) DO UPDATE SET isDirty = 1, isPurged = 0, documentId = excluded.documentId
     WHERE (isDirty, isPurged, documentId) IS NOT (1, 0, excluded.documentId)`,
    [type, encodeIds(records)],
  );
}

/**
 * Leaves a tombstone to push for each record that the server may hold. A
 * document always keeps its row, so that a restore can tell that it was purged.
 * A record counts as purged when its document is gone, so a purge must delete
 * the document before its children.
 */
export async function markRecordsDeleted(transaction, type, records) {
  const ids = encodeIds(records);
  if (type !== 'document') {
    await transaction.run(
      `DELETE FROM syncRecords WHERE id IN ${JSON_LIST} AND ${NEVER_PUSHED}`,
      [ids],
    );
  }
  await transaction.run(
    `UPDATE syncRecords SET isDirty = NOT (${NEVER_PUSHED}),
       isPurged = documentId IS NOT NULL
         AND NOT EXISTS (SELECT 1 FROM documents WHERE documents.id = documentId)
     WHERE id IN ${JSON_LIST}`,
    [ids],
  );
}
