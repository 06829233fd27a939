import {getFolder} from '../utils/folder_tree';
import {LibraryError} from '../utils/library_names';
import {assertDocumentCapacity} from './document_limit';
import {DOCUMENT_ROW_COLUMNS, selectDocumentRows} from './document_rows';
import {getDocument, purgeDocuments, updateDocuments} from './documents';
import {loadFolderTree} from './folders';

const TRASHED_DOCUMENTS =
  'FROM documents WHERE deletedAt IS NOT NULL AND importId IS NULL';

/** Lists one page of Trash, most recently deleted first. */
export const listTrashedDocuments = (reader, {limit, offset = 0}) =>
  selectDocumentRows(
    reader,
    `SELECT ${DOCUMENT_ROW_COLUMNS} ${TRASHED_DOCUMENTS}
     ORDER BY deletedAt DESC, rowId DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );

export async function countTrashedDocuments(reader) {
  const {count} = await reader.getFirst(
    `SELECT count(*) AS count ${TRASHED_DOCUMENTS}`,
  );
  return count;
}

export const trashDocuments = (transaction, ids) =>
  updateDocuments(transaction, ids, ({deletedAt}) => ({
    deletedAt: deletedAt ?? transaction.now,
  }));

/** Takes documents out of Trash regardless of the free limit, as Undo does. */
export const untrashDocuments = (transaction, ids) =>
  updateDocuments(transaction, ids, {deletedAt: null});

/** Restores a document within the free limit. Returns its folder, or null for the root. */
export async function restoreDocument(transaction, id, {isSubscribed}) {
  const document = await getDocument(transaction, id);
  if (!document) {
    throw new LibraryError('documentMissing');
  }
  if (document.deletedAt !== null) {
    await assertDocumentCapacity(transaction, {addedCount: 1, isSubscribed});
    await untrashDocuments(transaction, [id]);
  }
  return getFolder(await loadFolderTree(transaction), document.folderId);
}

/**
 * Purges up to `limit` documents trashed at or before `maxDeletedAt`, or only
 * the one with `id`. Selecting inside the transaction spares a document that
 * was restored in the meantime. Returns `{purgedCount, attachments}`.
 */
export async function purgeTrashBatch(
  transaction,
  {id, maxDeletedAt = Number.MAX_SAFE_INTEGER, limit},
) {
  const rows = await transaction.getAll(
    `SELECT id ${TRASHED_DOCUMENTS} AND deletedAt <= ? ${id ? 'AND id = ?' : ''} LIMIT ?`,
    [maxDeletedAt, ...(id ? [id] : []), limit],
  );
  const ids = rows.map(row => row.id);
  const attachments =
    ids.length > 0 ? await purgeDocuments(transaction, ids) : [];
  return {purgedCount: ids.length, attachments};
}
