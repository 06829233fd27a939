import {
  MAX_FOLDER_DEPTH,
  MAX_FOLDER_NAME_LENGTH,
  truncateText,
} from '../../utils/limits';

const getFolderKey = (parentId, name) => `${parentId}/${name.normalize('NFC')}`;

/** Maps directory names to folders, reusing those that `tree` already has. */
export function createFolderAllocator(tree, {createId, importId, startedAt}) {
  const idsByKey = new Map(
    [...tree.nodesById.values()].map(({id, name, parentId}) => [
      getFolderKey(parentId, name),
      id,
    ]),
  );
  let newFolders = [];

  function getChildId(parentId, directoryName) {
    const name = truncateText(
      directoryName.replace(/\s+/g, ' ').trim(),
      MAX_FOLDER_NAME_LENGTH,
    );
    const key = getFolderKey(parentId, name);
    if (name !== '' && !idsByKey.has(key)) {
      const id = createId();
      idsByKey.set(key, id);
      newFolders.push({
        id,
        name,
        parentId,
        createdAt: startedAt,
        updatedAt: startedAt,
        importId,
      });
    }
    return idsByKey.get(key) ?? parentId;
  }

  return {
    /** Directories below MAX_FOLDER_DEPTH merge into the deepest folder. */
    getFolderId: names =>
      names.slice(0, MAX_FOLDER_DEPTH).reduce(getChildId, null),

    /** Returns the folder records allocated since the last call. */
    takeNewFolders() {
      const folders = newFolders;
      newFolders = [];
      return folders;
    },
  };
}
