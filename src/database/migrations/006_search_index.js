// A document is indexed as up to 256 chunks, so that an edit to a long document
// reindexes one chunk. A chunk's id is documents.rowId * 256 + chunkIndex.
// Index 0 holds the title, 1 the tags, and 2 to 255 runs of 128 blocks.
// The triggers only mark chunks stale; search_index.js reindexes them.
const createBlockTrigger = (name, event, row) => `
  CREATE TRIGGER ${name} AFTER ${event} ON blocks BEGIN
    INSERT INTO staleSearchChunks
    SELECT rowId * 256 + ${row}.searchChunkIndex FROM documents WHERE id = ${row}.documentId
    ON CONFLICT DO NOTHING;
  END;`;

const createDocumentTrigger = (name, event, row) => `
  CREATE TRIGGER ${name} AFTER ${event} ON documents BEGIN
    INSERT INTO staleSearchChunks VALUES (${row}.rowId * 256), (${row}.rowId * 256 + 1)
    ON CONFLICT DO NOTHING;
    INSERT INTO staleSearchChunks
    SELECT ${row}.rowId * 256 + searchChunkIndex FROM blocks WHERE documentId = ${row}.id
    ON CONFLICT DO NOTHING;
  END;`;

export default `
  CREATE VIRTUAL TABLE search USING fts5(
    text, content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '1 2'
  );
  CREATE TABLE staleSearchChunks (id INTEGER PRIMARY KEY);
  ALTER TABLE blocks ADD COLUMN searchChunkIndex INTEGER AS (2 + rowId / 128 % 254);

  ${createBlockTrigger('blockInserted', 'INSERT', 'new')}
  ${createBlockTrigger('blockUpdated', 'UPDATE', 'new')}
  ${createBlockTrigger('blockDeleted', 'DELETE', 'old')}
  ${createDocumentTrigger('documentInserted', 'INSERT', 'new')}
  ${createDocumentTrigger('documentDeleted', 'DELETE', 'old')}
  CREATE TRIGGER documentUpdated AFTER UPDATE OF title, tags ON documents
  WHEN new.title <> old.title OR new.tags <> old.tags BEGIN
    INSERT INTO staleSearchChunks VALUES (new.rowId * 256), (new.rowId * 256 + 1)
    ON CONFLICT DO NOTHING;
  END;
`;
