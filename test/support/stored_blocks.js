import {selectRecords} from '../../src/database/records';

/** Returns the stored blocks of `documentId` in order, even when the document is gone. */
export const getBlocks = (reader, documentId) =>
  selectRecords(reader, 'block', 'WHERE documentId = ? ORDER BY sortKey, id', [
    documentId,
  ]);
