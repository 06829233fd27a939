import {DOCUMENT_ROW_COLUMNS, selectDocumentRows} from './document_rows';
import {updateDocuments} from './documents';
import {assertFolderExists, loadFolderTree} from './folders';
import {getRecords} from './records';
import {VISIBLE_DOCUMENT} from './sql';

const SORT_COLUMNS = {
  updated: 'updatedAt',
  created: 'createdAt',
  title: 'titleSortKey',
};

// Every ORDER BY ends with the implicit last column of its index.
function buildSelection({
  folderId,
  tagKey,
  sortField = 'updated',
  isAscending = false,
}) {
  const direction = isAscending ? 'ASC' : 'DESC';
  const ordering = `${SORT_COLUMNS[sortField]} ${direction}`;
  if (tagKey) {
    return {
      clause: `FROM documentTags JOIN documents ON documents.id = documentId
        WHERE tagKey = ? AND isVisible = 1
        ORDER BY documentTags.${ordering}, documentId ${direction}`,
      params: [tagKey],
    };
  }
  return {
    clause: `FROM documents WHERE ${VISIBLE_DOCUMENT} ${folderId ? 'AND folderId = ?' : ''}
      ORDER BY ${ordering}, rowId ${direction}`,
    params: folderId ? [folderId] : [],
  };
}

/**
 * Lists one page of document rows: those with `tagKey`, else those directly in
 * `folderId`, else all. `sortField` is one of SORT_FIELDS.
 */
export function listLibraryDocuments(reader, {limit, offset = 0, ...query}) {
  const {clause, params} = buildSelection(query);
  return selectDocumentRows(
    reader,
    `SELECT ${DOCUMENT_ROW_COLUMNS} ${clause} LIMIT ? OFFSET ?`,
    [...params, limit, offset],
  );
}

/** Returns the id of every document that listLibraryDocuments pages through. */
export async function listLibraryDocumentIds(reader, query) {
  const {clause, params} = buildSelection(query);
  const rows = await reader.getAll(`SELECT documents.id ${clause}`, params);
  return rows.map(row => row.id);
}

/** Lists one page of a folder's documents by title. A null `folderId` means no folder. */
export const listDocumentTitles = (reader, {folderId, limit, offset}) =>
  reader.getAll(
    `SELECT id, displayTitle, folderId, isFavorite FROM documents
     WHERE ${VISIBLE_DOCUMENT} AND folderId IS ?
     ORDER BY titleSortKey, rowId LIMIT ? OFFSET ?`,
    [folderId, limit, offset],
  );

/** Returns a visible document's {id, folderId, offset} in listDocumentTitles, else null. */
export const getDocumentPosition = (reader, id) =>
  reader.getFirst(
    `SELECT id, folderId, (
       SELECT count(*) FROM documents
       WHERE ${VISIBLE_DOCUMENT} AND folderId IS target.folderId
         AND (titleSortKey, rowId) < (target.titleSortKey, target.rowId)
     ) AS offset
     FROM (
       SELECT rowId, id, folderId, titleSortKey FROM documents
       WHERE id = ? AND ${VISIBLE_DOCUMENT}
     ) AS target`,
    [id],
  );

/** Lists {folderId, documentCount} for each stored `folderId`, null included. */
export const countDocumentsByFolder = reader =>
  reader.getAll(
    `SELECT nullif(folderId, '') AS folderId, documentCount FROM folderCounts
     WHERE documentCount > 0`,
  );

/** Moves documents to `folderId`. Returns their previous {id, folderId}, for Undo. */
export async function moveDocuments(transaction, ids, folderId) {
  assertFolderExists(await loadFolderTree(transaction), folderId);
  const documents = await getRecords(transaction, 'document', ids);
  await updateDocuments(transaction, ids, {folderId});
  return documents.map(document => ({
    id: document.id,
    folderId: document.folderId,
  }));
}
