import {DOCUMENT_ROW_COLUMNS, selectDocumentRows} from './document_rows';
import {VISIBLE_DOCUMENT} from './sql';

/** Returns {displayTitle, deletedAt} of a link's target, or null when it was purged. */
export const getLinkTarget = (reader, targetId) =>
  reader.getFirst(
    'SELECT displayTitle, deletedAt FROM documents WHERE id = ?',
    [targetId],
  );

/** Lists the other visible documents that link to `documentId`, by title. */
export const listBacklinks = (reader, documentId) =>
  reader.getAll(
    `SELECT id, displayTitle FROM documents
     WHERE ${VISIBLE_DOCUMENT} AND id <> ? AND id IN (
       SELECT documentId FROM blocks WHERE type = 'docLink' AND content ->> 'targetId' = ?
     )
     ORDER BY titleSortKey`,
    [documentId, documentId],
  );
