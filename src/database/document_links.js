import {foldText} from '../utils/search_text';
import {DOCUMENT_ROW_COLUMNS, selectDocumentRows} from './document_rows';
import {VISIBLE_DOCUMENT} from './sql';

/** Returns {displayTitle, deletedAt, isPurged} of a link's target, or null when this device never had it. */
export const getLinkTarget = (reader, targetId) =>
  reader.getFirst(
    `SELECT displayTitle, deletedAt, 0 AS isPurged FROM documents WHERE id = ?
     UNION ALL SELECT displayTitle, NULL, 1 FROM purgedTitles WHERE id = ?
     ORDER BY isPurged LIMIT 1`,
    [targetId, targetId],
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

/**
 * Lists the most recently edited visible documents whose title contains every
 * word of `query`, ignoring case and accents.
 */
export function listLinkTargets(reader, {query, excludedId = null, limit}) {
  // titleSortKey pads numbers with zeros, so digits are terms of their own.
  const terms = foldText(query).match(/\d+|[^\s\d]+/g) ?? [];
  return selectDocumentRows(
    reader,
    `SELECT ${DOCUMENT_ROW_COLUMNS} FROM documents
     WHERE ${VISIBLE_DOCUMENT} AND documents.id IS NOT ? AND NOT EXISTS (
       SELECT 1 FROM json_each(?) WHERE instr(titleSortKey, value) = 0
     )
     ORDER BY updatedAt DESC LIMIT ?`,
    [excludedId, JSON.stringify(terms), limit],
  );
}
