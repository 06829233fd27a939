import {compareBlocks} from '../utils/block_types';
import {decodeRecord, getRecordFields} from './record_types';

// Blocks cross from SQLite as one JSON text, which is about twice as fast as
// rows. `content` is JSON already, and is appended without being parsed.
const BLOCKS_JSON = `group_concat(concat(
  '[', json_array(id, sortKey, type, updatedAt), ',', content, ']'))`;

const decodeBlocks = (blocksJson, documentId) =>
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

/** Returns a document's blocks in order, cleared checklist items included. */
export async function getBlocks(reader, documentId) {
  const {blocksJson} = await reader.getFirst(
    `SELECT ${BLOCKS_JSON} AS blocksJson FROM blocks WHERE documentId = ?`,
    [documentId],
  );
  return decodeBlocks(blocksJson, documentId);
}

/**
 * Returns the document record with its `blocks` in one query, or null when the
 * document does not exist. With `blockLimit` it has only the first blocks.
 */
export async function loadDocumentContent(reader, id, {blockLimit} = {}) {
  const blocks = 'blocks WHERE documentId = documents.id';
  const source = blockLimit
    ? `(SELECT * FROM ${blocks} ORDER BY sortKey, id LIMIT ${blockLimit})`
    : blocks;
  const row = await reader.getFirst(
    `SELECT ${getRecordFields('document').join(',')},
       (SELECT ${BLOCKS_JSON} FROM ${source}) AS blocksJson
     FROM documents WHERE id = ?`,
    [id],
  );
  if (!row) {
    return null;
  }
  const {blocksJson, ...document} = decodeRecord('document', row);
  return {...document, blocks: decodeBlocks(blocksJson, id)};
}
