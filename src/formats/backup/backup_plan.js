import {listBackupDocuments, listBackupFolders} from '../../database/backup';
import {throwIfAborted} from '../../utils/cancellation';
import {buildFolderTree, flattenFolders} from '../../utils/folder_tree';
import {yieldToScreen} from '../../utils/scheduling';
import {
  countStoredBytes,
  createPathAllocator,
  sanitizeFileStem,
} from '../file_names';
import {MARKDOWN_DIRECTORY, TRASH_MARKDOWN_DIRECTORY} from './layout';

const INDEX_BATCH_SIZE = 500;
// A page is read, held in memory and restored as a unit.
const MAX_PAGE_DOCUMENTS = 100;
const MAX_PAGE_CONTENT_LENGTH = 250000;
// iOS allows a path 1,024 bytes, which also hold the cache directory and a file name.
const MAX_DIRECTORY_BYTES = 500;

function allocateDirectories(folders, allocatePath, fallbackName) {
  const directories = new Map();
  for (const {id, name, parentId} of flattenFolders(buildFolderTree(folders))) {
    const parentDirectory = directories.get(parentId) ?? MARKDOWN_DIRECTORY;
    const directory = `${parentDirectory}/${sanitizeFileStem(name, fallbackName)}`;
    const isTooLong = countStoredBytes(directory) > MAX_DIRECTORY_BYTES;
    directories.set(id, isTooLong ? parentDirectory : allocatePath(directory));
  }
  return directories;
}

function addToPages(pages, {id, contentLength}) {
  const page = pages.at(-1);
  if (
    page?.ids.length < MAX_PAGE_DOCUMENTS &&
    page.contentLength + contentLength <= MAX_PAGE_CONTENT_LENGTH
  ) {
    page.ids.push(id);
    page.contentLength += contentLength;
  } else {
    pages.push({ids: [id], contentLength});
  }
}

/**
 * Decides what a backup holds, without loading any document's content. Returns
 * {folders, pages: [{ids}], markdownPaths}; the last maps a document id to its file.
 */
export async function planBackup(database, {fallbackName, signal}) {
  const folders = await database.read(listBackupFolders);
  const allocatePath = createPathAllocator();
  const directories = allocateDirectories(folders, allocatePath, fallbackName);
  const markdownPaths = new Map();
  const pages = [];
  let rows = [];
  do {
    throwIfAborted(signal);
    const afterRowId = rows.at(-1)?.rowId ?? 0;
    rows = await database.read(reader =>
      listBackupDocuments(reader, {afterRowId, limit: INDEX_BATCH_SIZE}),
    );
    for (const row of rows) {
      const directory =
        row.deletedAt === null
          ? (directories.get(row.folderId) ?? MARKDOWN_DIRECTORY)
          : TRASH_MARKDOWN_DIRECTORY;
      markdownPaths.set(
        row.id,
        allocatePath(
          `${directory}/${sanitizeFileStem(row.displayTitle, fallbackName)}`,
          '.md',
        ),
      );
      addToPages(pages, row);
    }
    await yieldToScreen();
  } while (rows.length === INDEX_BATCH_SIZE);
  return {folders, pages, markdownPaths};
}
