import {getEnv, types} from 'mobx-state-tree';
import {loadFolderTree} from '../database/folders';
import {addSnippets, searchDocuments} from '../database/search';
import {updateSearchIndex} from '../database/search_index';
import {getFolder} from '../utils/folder_tree';

const IDLE_DELAY_MS = 2000;

export const SearchStore = types.model('SearchStore', {}).actions(self => {
  const {database} = getEnv(self);
  let idleTimer = null;
  let unsubscribe = null;

  // A failure leaves the chunks stale. The next search retries and reports it.
  function scheduleIndexUpdate() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(
      () => updateSearchIndex(database).catch(() => {}),
      IDLE_DELAY_MS,
    );
  }

  return {
    start() {
      unsubscribe = database.subscribe(scheduleIndexUpdate);
      scheduleIndexUpdate();
    },

    stop() {
      unsubscribe?.();
      clearTimeout(idleTimer);
    },

    async findDocuments(query, page) {
      const documents = await searchDocuments(database, query, page);
      return database.read(async reader => {
        const results = await addSnippets(reader, documents, query);
        const folderTree = await loadFolderTree(reader);
        return results.map(result => ({
          ...result,
          folderName: getFolder(folderTree, result.folderId)?.name,
        }));
      });
    },
  };
});
