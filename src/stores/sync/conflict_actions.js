import {getEnv, getRoot} from 'mobx-state-tree';
import {
  getConflictOriginal,
  resolveConflict,
} from '../../sync/resolve_conflict';
import {saveDrafts} from '../../sync/save_drafts';

export function createConflictActions(self) {
  const {database} = getEnv(self);
  return {
    /** Resolves a conflict copy, and returns the function that undoes it. See resolveConflict. */
    async resolveConflict(blockId, choice) {
      await getRoot(self).editor.flushDrafts();
      const inverse = await database.write(transaction =>
        resolveConflict(transaction, blockId, choice),
      );
      return (
        inverse &&
        (() => database.write(transaction => saveDrafts(transaction, inverse)))
      );
    },

    loadConflictOriginal: block =>
      database.read(reader => getConflictOriginal(reader, block)),
  };
}
