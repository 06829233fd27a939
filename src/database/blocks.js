import {compareBlocks} from '../utils/block_types';

// Blocks cross from SQLite as one JSON text, which is about twice as fast as
// rows. `content` is JSON already, and is appended without being parsed.
export const BLOCKS_JSON = `group_concat(concat(
  '[', json_array(id, sortKey, type, updatedAt), ',', content, ']'))`;

/** Converts the value of BLOCKS_JSON into blocks, in order. */
export const decodeBlocks = (blocksJson, documentId) =>
  JSON.parse(`[${blocksJson ?? ''}]`)
    .map(([[id, sortKey, type, updatedAt], content]) => ({
      id,
      documentId,
      sortKey,
      type,
      content,
      updatedAt,
    }))
    .sort(compareBlocks);
