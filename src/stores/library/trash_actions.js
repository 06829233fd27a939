import {getEnv, getRoot} from 'mobx-state-tree';
import {
  purgeTrashBatch,
  restoreDocument,
  trashDocuments,
  untrashDocuments,
} from '../../database/trash';
import {yieldToScreen} from '../../utils/scheduling';
import {getPurgeCutoff} from '../../utils/trash_retention';
import {writeInBatches} from './batches';

// A purge also deletes every block, so its batches are smaller than others.
const PURGE_BATCH_SIZE = 50;

export function createTrashActions(self) {
  const {database} = getEnv(self);

  async function purgeTrash(selection) {
    const {purgedCount, attachments} = await database.write(transaction =>
      purgeTrashBatch(transaction, {...selection, limit: PURGE_BATCH_SIZE}),
    );
    await getRoot(self).attachments.removeFiles(attachments);
    if (purgedCount === PURGE_BATCH_SIZE) {
      await yieldToScreen();
      await purgeTrash(selection);
    }
  }

  return {
    async trashDocuments(ids) {
      await getRoot(self).editor.flushDrafts();
      await writeInBatches(database, ids, trashDocuments);
    },

    /** Undo may exceed the free limit, because refusing it would lose writing. */
    undoTrashDocuments: ids => writeInBatches(database, ids, untrashDocuments),

    /** Resolves with the document's folder, or null. Rejects with DocumentLimitError. */
    restoreDocument: id =>
      database.write(transaction =>
        restoreDocument(transaction, id, {
          isSubscribed: getRoot(self).billing.isSubscribed,
        }),
      ),

    purgeDocument: id => purgeTrash({id}),

    emptyTrash: () => purgeTrash({}),

    /** Never rejects: no user asked for it, and the next launch, foreground or pull repeats it. */
    purgeExpiredDocuments: () =>
      purgeTrash({maxDeletedAt: getPurgeCutoff(database.getTime())}).catch(
        () => {},
      ),
  };
}
