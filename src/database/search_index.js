// Chunk ids and indexes are described in migrations/006_search_index.js.
import {yieldToScreen} from '../utils/scheduling';
import {JSON_LIST} from './sql';

const CHUNKS_PER_BATCH = 400;
// A token that no query holds: it keeps a phrase from matching across two blocks.
const SEPARATOR = "' ¶ '";

// A purged document's chunks are replaced by empty text, which matches nothing.
const INDEX_CHUNKS = `
  INSERT OR REPLACE INTO search (rowid, text)
  SELECT value, iif(value % 256 = 0, searchTitle || ${SEPARATOR} || searchTags, (
    SELECT group_concat(coalesce(searchText, content ->> 'text'), ${SEPARATOR})
    FROM blocks WHERE documentId = documents.id AND searchChunkIndex = value % 256
  ))
  FROM json_each(?) LEFT JOIN documents ON documents.rowId = value / 256`;

const INDEX_TITLES = `
  INSERT OR REPLACE INTO titleSearch (rowid, text)
  SELECT value / 256, searchTitle
  FROM json_each(?) LEFT JOIN documents ON documents.rowId = value / 256`;

/** Marks the chunks of stored blocks: after saving them, and before deleting them. */
export const markBlockChunksStale = (transaction, blockIds) =>
  transaction.run(
    `INSERT OR IGNORE INTO staleSearchChunks
     SELECT documents.rowId * 256 + searchChunkIndex
     FROM blocks CROSS JOIN documents ON documents.id = documentId
     WHERE blocks.id IN ${JSON_LIST}`,
    [JSON.stringify(blockIds)],
  );

async function indexChunks(transaction, chunkIds) {
  const titleChunkIds = chunkIds.filter(id => id % 256 === 0);
  await transaction.run(INDEX_CHUNKS, [JSON.stringify(chunkIds)]);
  if (titleChunkIds.length > 0) {
    await transaction.run(INDEX_TITLES, [JSON.stringify(titleChunkIds)]);
  }
  await transaction.run(
    `DELETE FROM staleSearchChunks WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(chunkIds)],
  );
}

async function indexStaleBatch(database) {
  const rows = await database.read(reader =>
    reader.getAll(`SELECT id FROM staleSearchChunks LIMIT ${CHUNKS_PER_BATCH}`),
  );
  if (rows.length > 0) {
    const chunkIds = rows.map(row => row.id);
    await database.write(transaction => indexChunks(transaction, chunkIds), {
      isDurable: false,
    });
  }
  return rows.length;
}

/** Reindexes every stale chunk, in batches between which edits can commit. */
export async function updateSearchIndex(database) {
  while ((await indexStaleBatch(database)) === CHUNKS_PER_BATCH) {
    await yieldToScreen();
  }
}
