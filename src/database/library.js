import {DOCUMENT_ROW_COLUMNS, selectDocumentRows} from './document_rows';
import {VISIBLE_DOCUMENT} from './sql';

const SORT_COLUMNS = {
  updated: 'updatedAt',
  created: 'createdAt',
  title: 'titleSortKey',
};

export const SORT_FIELDS = Object.keys(SORT_COLUMNS);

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
    `SELECT id, displayTitle FROM documents WHERE ${VISIBLE_DOCUMENT} AND folderId IS ?
     ORDER BY titleSortKey, rowId LIMIT ? OFFSET ?`,
    [folderId, limit, offset],
  );

/** Returns a Map from each stored `folderId`, null included, to its number of visible documents. */
export async function countDocumentsByFolder(reader) {
  const rows = await reader.getAll(
    `SELECT folderId, count(*) AS count FROM documents
     WHERE ${VISIBLE_DOCUMENT} GROUP BY folderId`,
  );
  return new Map(rows.map(({folderId, count}) => [folderId, count]));
}
