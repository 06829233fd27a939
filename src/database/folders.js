import {
  buildFolderTree,
  countSubtreeLevels,
  getChildFolders,
  getFolder,
  getFolderPath,
} from '../utils/folder_tree';
import {LibraryError, parseFolderName} from '../utils/library_names';
import {MAX_FOLDER_DEPTH} from '../utils/limits';
import {updateDocuments} from './documents';
import {deleteRecords, getRecords, saveRecords} from './records';
import {VISIBLE_DOCUMENT} from './sql';

/** Returns the tree of all folders, except those of an unfinished import. */
export async function loadFolderTree(reader) {
  return buildFolderTree(
    await reader.getAll(
      'SELECT id, name, parentId FROM folders WHERE importId IS NULL',
    ),
  );
}

/** Throws LibraryError when `id` is neither null nor a folder of `tree`. */
export function assertFolderExists(tree, id) {
  if (id !== null && !getFolder(tree, id)) {
    throw new LibraryError('folderMissing');
  }
}

function assertFolderDepth(tree, parentId, addedLevelCount) {
  if (
    getFolderPath(tree, parentId).length + addedLevelCount >
    MAX_FOLDER_DEPTH
  ) {
    throw new LibraryError('folderTooDeep', {count: MAX_FOLDER_DEPTH});
  }
}

async function updateFolders(transaction, ids, fields) {
  const folders = await getRecords(transaction, 'folder', ids);
  await saveRecords(
    transaction,
    'folder',
    folders.map(folder => ({...folder, ...fields, updatedAt: transaction.now})),
  );
}

export async function createFolder(transaction, {name, parentId = null}) {
  const tree = await loadFolderTree(transaction);
  assertFolderExists(tree, parentId);
  assertFolderDepth(tree, parentId, 1);
  const folder = {
    id: transaction.createId(),
    name: parseFolderName(name),
    parentId,
    createdAt: transaction.now,
    updatedAt: transaction.now,
  };
  await saveRecords(transaction, 'folder', [folder]);
  return folder;
}

export async function renameFolder(transaction, id, name) {
  assertFolderExists(await loadFolderTree(transaction), id);
  await updateFolders(transaction, [id], {name: parseFolderName(name)});
}

export async function moveFolder(transaction, id, parentId) {
  const tree = await loadFolderTree(transaction);
  assertFolderExists(tree, id);
  assertFolderExists(tree, parentId);
  if (getFolderPath(tree, parentId).some(folder => folder.id === id)) {
    throw new LibraryError('folderInsideItself');
  }
  assertFolderDepth(tree, parentId, countSubtreeLevels(tree, id));
  // A move that opens a cycle would otherwise also relocate the cycle's root.
  await updateFolders(transaction, [...tree.cycleRootIds], {parentId: null});
  await updateFolders(transaction, [id], {parentId});
}

/** Returns the `documentCount` and `subfolderCount` that deleting the folder affects. */
export async function countFolderContents(reader, id) {
  const {documentCount} = await reader.getFirst(
    `SELECT count(*) AS documentCount FROM documents
     WHERE ${VISIBLE_DOCUMENT} AND folderId = ?`,
    [id],
  );
  const tree = await loadFolderTree(reader);
  return {documentCount, subfolderCount: getChildFolders(tree, id).length};
}

/**
 * Moves up to `limit` of the folder's documents to Trash. Once none is left, it
 * moves the subfolders up, deletes the folder and returns true. Every document,
 * trashed earlier or now, gets the parent as its folder, so Restore finds the
 * nearest surviving ancestor.
 */
export async function deleteFolderBatch(transaction, id, limit) {
  const tree = await loadFolderTree(transaction);
  const parentId = getFolder(tree, id)?.parentId ?? null;
  const rows = await transaction.getAll(
    `SELECT id FROM documents WHERE ${VISIBLE_DOCUMENT} AND folderId = ?
     UNION ALL
     SELECT id FROM documents WHERE deletedAt IS NOT NULL AND importId IS NULL AND folderId = ?
     LIMIT ?`,
    [id, id, limit],
  );
  await updateDocuments(
    transaction,
    rows.map(row => row.id),
    ({deletedAt}) => ({
      folderId: parentId,
      deletedAt: deletedAt ?? transaction.now,
    }),
  );
  if (rows.length === limit) {
    return false;
  }
  const childIds = getChildFolders(tree, id).map(folder => folder.id);
  await updateFolders(transaction, childIds, {parentId});
  await deleteRecords(transaction, 'folder', [id]);
  return true;
}
