import {saveRecords} from '../database/records';

/**
 * Recreates a purged document outside Trash, to hold blocks that the purge did
 * not cover. `fields` are its last known fields. The free limit does not apply.
 */
export const restorePurgedDocument = (transaction, id, fields) =>
  saveRecords(transaction, 'document', [
    {
      title: '',
      tags: [],
      createdAt: transaction.now,
      updatedAt: transaction.now,
      ...fields,
      id,
      deletedAt: null,
    },
  ]);
