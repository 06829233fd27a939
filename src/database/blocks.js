import {selectRecords} from './records';

/** Returns a document's blocks in order, cleared checklist items included. */
export const getBlocks = (reader, documentId) =>
  selectRecords(reader, 'block', 'WHERE documentId = ? ORDER BY sortKey, id', [
    documentId,
  ]);
