import {decodeRecord} from './record_types';
import {JSON_LIST} from './sql';

/**
 * Reads, in one query, what a save of drafts overwrites: the `title` of the
 * document, null when it was purged, and those of `blockIds` that exist.
 */
export async function getDraftTargets(reader, documentId, blockIds) {
  const rows = await reader.getAll(
    `SELECT title, blocks.id, documentId, sortKey, type, content, blocks.updatedAt
     FROM (SELECT 1)
     LEFT JOIN documents ON documents.id = ?
     LEFT JOIN blocks ON blocks.id IN ${JSON_LIST}`,
    [documentId, JSON.stringify(blockIds)],
  );
  return {
    title: rows[0].title,
    blocks: rows
      .filter(row => row.id !== null)
      .map(row => decodeRecord('block', row)),
  };
}

/** Returns the lowest sortKey of a document's blocks above `sortKey`, or null. */
export async function getNextSortKey(reader, documentId, sortKey) {
  const {nextSortKey} = await reader.getFirst(
    'SELECT min(sortKey) AS nextSortKey FROM blocks WHERE documentId = ? AND sortKey > ?',
    [documentId, sortKey],
  );
  return nextSortKey;
}
