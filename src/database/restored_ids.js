// A purged document has a tombstone that other devices obey, so it can return
// only under a new id. New ids are derived from the old ones: restoring the same
// backup twice, or on two devices, then gives one document.
import {v5 as createNameBasedId} from 'uuid';
import {JSON_LIST} from './sql';

const deriveId = (...names) =>
  createNameBasedId(
    JSON.stringify(['restored', ...names]),
    createNameBasedId.URL,
  );

async function selectPurgedIds(reader, ids) {
  const rows = await reader.getAll(
    `SELECT id FROM syncRecords WHERE id IN ${JSON_LIST} AND type = 'document'
     AND NOT EXISTS (SELECT 1 FROM documents WHERE documents.id = syncRecords.id)`,
    [JSON.stringify(ids)],
  );
  return rows.map(row => row.id);
}

/** Maps each purged id among `ids`, and each purged successor of one, to the id that replaces it. */
export async function findReplacementIds(reader, ids) {
  const purgedIds = await selectPurgedIds(reader, ids);
  if (purgedIds.length === 0) {
    return new Map();
  }
  const successorIds = purgedIds.map(id => deriveId(id));
  const replacementIds = await findReplacementIds(reader, successorIds);
  purgedIds.forEach((id, index) => {
    const successorId = successorIds[index];
    replacementIds.set(id, replacementIds.get(successorId) ?? successorId);
  });
  return replacementIds;
}

/** Returns the id of a block or attachment of the document that returned as `documentId`. */
export const deriveChildId = (documentId, childId) =>
  deriveId(documentId, childId);
