import {getEnv} from 'mobx-state-tree';
import {updateDocuments} from '../../database/documents';
import {
  createFolder,
  deleteFolderBatch,
  moveFolder,
  renameFolder,
} from '../../database/folders';
import {moveDocuments} from '../../database/library';
import {indexById} from '../../utils/collections';
import {yieldToScreen} from '../../utils/scheduling';
import {BATCH_SIZE, writeInBatches} from './batches';

export function createFolderActions(self) {
  const {database} = getEnv(self);
  return {
    createFolder: fields =>
      database.write(transaction => createFolder(transaction, fields)),

    renameFolder: (id, name) =>
      database.write(transaction => renameFolder(transaction, id, name)),

    moveFolder: (id, parentId) =>
      database.write(transaction => moveFolder(transaction, id, parentId)),

    /** Trashes the folder's documents and moves its subfolders up one level. */
    async deleteFolder(id) {
      while (
        !(await database.write(transaction =>
          deleteFolderBatch(transaction, id, BATCH_SIZE),
        ))
      ) {
        await yieldToScreen();
      }
    },

    /** Resolves with the previous locations, which undoDocumentMove takes. */
    moveDocuments: (ids, folderId) =>
      writeInBatches(database, ids, (transaction, batch) =>
        moveDocuments(transaction, batch, folderId),
      ),

    undoDocumentMove: locations =>
      writeInBatches(database, locations, (transaction, batch) => {
        const locationsById = indexById(batch);
        return updateDocuments(transaction, [...locationsById.keys()], ({id}) =>
          locationsById.get(id),
        );
      }),
  };
}
