import {selectRecords} from './records';

// An unfinished import and a new document that was never touched are not the writer's data.
const BACKED_UP_DOCUMENT =
  'importId IS NULL AND (version > 0 OR isExample = 1)';

export const listBackupFolders = reader =>
  selectRecords(
    reader,
    'folder',
    'WHERE importId IS NULL ORDER BY createdAt, id',
  );

/** Lists up to `limit` documents after `afterRowId`, with the length of their blocks. */
export const listBackupDocuments = (reader, {afterRowId, limit}) =>
  reader.getAll(
    `SELECT rowId, id, displayTitle, folderId, deletedAt,
       (SELECT total(length(content)) FROM blocks WHERE documentId = documents.id) AS contentLength
     FROM documents WHERE rowId > ? AND ${BACKED_UP_DOCUMENT} ORDER BY rowId LIMIT ?`,
    [afterRowId, limit],
  );

export const listManualLinks = (reader, {afterId, limit}) =>
  selectRecords(
    reader,
    'link',
    "WHERE source = 'manual' AND id > ? ORDER BY id LIMIT ?",
    [afterId, limit],
  );

export async function hasOwnDocuments(reader) {
  const row = await reader.getFirst(
    'SELECT 1 FROM documents WHERE version > 0 AND importId IS NULL LIMIT 1',
  );
  return row !== null;
}
