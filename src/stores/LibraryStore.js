import {
  applySnapshot,
  getEnv,
  getRoot,
  getSnapshot,
  types,
} from 'mobx-state-tree';
import {moveFavorite, toggleFavorite} from '../database/favorites';
import {isAscendingByDefault, SORT_FIELDS} from '../utils/library_sorting';
import {duplicateDocument} from './library/duplicate_document';
import {createFolderActions} from './library/folder_actions';
import {createLibraryQueries} from './library/library_queries';
import {createTagActions} from './library/tag_actions';
import {createTrashActions} from './library/trash_actions';

const STORAGE_KEY = 'library';

export const LibraryStore = types
  .model('LibraryStore', {
    sortField: types.optional(types.enumeration(SORT_FIELDS), 'updated'),
    isAscending: false,
    expandedFolderIds: types.frozen([]),
  })
  .views(createLibraryQueries)
  .actions(createFolderActions)
  .actions(createTagActions)
  .actions(createTrashActions)
  .actions(self => {
    const {database, services} = getEnv(self);
    const savePreferences = () =>
      services.settingsStorage.setItem(
        STORAGE_KEY,
        JSON.stringify(getSnapshot(self)),
      );

    return {
      async load() {
        const preferences = await services.settingsStorage.getItem(STORAGE_KEY);
        applySnapshot(self, JSON.parse(preferences) ?? {});
      },

      start: () => self.resume(),

      // Another device may have restored or edited a document that looks expired here.
      async resume() {
        if (await getRoot(self).sync.canAutoPurge()) {
          await self.purgeExpiredDocuments();
        }
      },

      setSort(sortField, isAscending = isAscendingByDefault(sortField)) {
        Object.assign(self, {sortField, isAscending});
        return savePreferences();
      },

      setFolderExpanded(id, isExpanded) {
        const otherIds = self.expandedFolderIds.filter(
          otherId => otherId !== id,
        );
        self.expandedFolderIds = isExpanded ? [...otherIds, id] : otherIds;
        return savePreferences();
      },

      toggleFavorite: id =>
        database.write(transaction => toggleFavorite(transaction, id)),

      moveFavorite: (id, index) =>
        database.write(transaction => moveFavorite(transaction, id, index)),

      duplicateDocument: (id, formatTitle) =>
        duplicateDocument(self, id, formatTitle),
    };
  });
