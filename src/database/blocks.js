import {compareBlocks} from '../utils/block_types';

/**
 * Returns a document's blocks in order, cleared checklist items included. They
 * cross from SQLite as one JSON value, which is about twice as fast as rows.
 */
export async function getBlocks(reader, documentId) {
  const {blocksJson} = await reader.getFirst(
    `SELECT json_group_array(json_array(id, sortKey, type, json(content), updatedAt)) AS blocksJson
     FROM blocks WHERE documentId = ?`,
    [documentId],
  );
  return JSON.parse(blocksJson)
    .map(([id, sortKey, type, content, updatedAt]) => ({
      id,
      documentId,
      sortKey,
      type,
      content,
      updatedAt,
    }))
    .sort(compareBlocks);
}
