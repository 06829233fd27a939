// Chunk ids and indexes are described in migrations/006_search_index.js.
import {yieldToScreen} from '../utils/scheduling';

const CHUNKS_PER_BATCH = 600;
const STALE_BATCH = `(SELECT id FROM staleSearchChunks ORDER BY id LIMIT ${CHUNKS_PER_BATCH})`;
// A token that no query holds: it keeps a phrase from matching across two blocks.
const BLOCK_SEPARATOR = ' ¶ ';

async function indexStaleBatch(transaction) {
  await transaction.run(`DELETE FROM search WHERE rowid IN ${STALE_BATCH}`);
  await transaction.run(
    `WITH chunks AS MATERIALIZED (
       SELECT stale.id, CASE stale.id % 256
         WHEN 0 THEN searchTitle
         WHEN 1 THEN searchTags
         ELSE (
           SELECT group_concat(coalesce(searchText, content ->> 'text'), '${BLOCK_SEPARATOR}')
           FROM blocks WHERE documentId = documents.id AND searchChunkIndex = stale.id % 256
         )
       END AS text
       FROM ${STALE_BATCH} AS stale CROSS JOIN documents ON documents.rowId = stale.id / 256
     )
     INSERT INTO search (rowid, text) SELECT id, text FROM chunks WHERE text <> ''`,
  );
  const {changes} = await transaction.run(
    `DELETE FROM staleSearchChunks WHERE id IN ${STALE_BATCH}`,
  );
  return changes;
}

/** Reindexes every stale chunk, in batches between which edits can commit. */
export async function updateSearchIndex(database) {
  const staleChunk = await database.read(reader =>
    reader.getFirst('SELECT 1 FROM staleSearchChunks LIMIT 1'),
  );
  while (
    staleChunk &&
    (await database.write(indexStaleBatch, {isDurable: false})) ===
      CHUNKS_PER_BATCH
  ) {
    await yieldToScreen();
  }
}
