// Document rows are what lists show: a document's summary without its blocks.
import {decodeRecord} from './record_types';
import {VISIBLE_DOCUMENT} from './sql';

const RECENT_COUNT = 10;
const CHECKLIST_ITEMS = `FROM blocks WHERE documentId = documents.id
  AND type = 'checklist' AND content ->> 'cleared' IS NOT 1`;

/** `displayTitle` is '' for a document without text. `leadingType` picks its icon. */
export const DOCUMENT_ROW_COLUMNS = `documents.id, displayTitle, preview, leadingType,
  folderId, tags, isExample, isFavorite, favoriteSortKey, documents.dayDate,
  documents.createdAt, documents.updatedAt, openedAt, deletedAt`;

/** Optional columns for short lists. */
export const DOCUMENT_COUNT_COLUMNS = `
  (SELECT count(*) ${CHECKLIST_ITEMS}) AS itemCount,
  (SELECT count(*) ${CHECKLIST_ITEMS} AND content ->> 'checked' = 1) AS checkedCount,
  (SELECT count(*) FROM linkEntries WHERE documentId = documents.id) AS linkCount`;

/** Runs a query that selects DOCUMENT_ROW_COLUMNS, and decodes its rows. */
export async function selectDocumentRows(reader, sql, params) {
  const rows = await reader.getAll(sql, params);
  return rows.map(row => decodeRecord('document', row));
}

/** Lists the last opened documents. Ones never opened on this device fill the list. */
export const listRecentDocuments = reader =>
  selectDocumentRows(
    reader,
    `SELECT ${DOCUMENT_ROW_COLUMNS}, ${DOCUMENT_COUNT_COLUMNS} FROM documents
     WHERE rowId IN (
       SELECT rowId FROM (
         SELECT rowId FROM documents WHERE ${VISIBLE_DOCUMENT} AND openedAt IS NOT NULL
         ORDER BY openedAt DESC, updatedAt DESC LIMIT ${RECENT_COUNT}
       ) UNION ALL SELECT rowId FROM (
         SELECT rowId FROM documents WHERE ${VISIBLE_DOCUMENT}
         ORDER BY updatedAt DESC LIMIT ${RECENT_COUNT}
       )
     ) ORDER BY openedAt DESC, updatedAt DESC LIMIT ${RECENT_COUNT}`,
  );
