// A document is indexed as up to 256 chunks, so that an edit to a long document
// reindexes one chunk. A chunk's id is documents.rowId * 256 + chunkIndex.
// Index 0 holds the title and the tags, and 1 to 255 hold runs of 128 blocks.
// titleSearch repeats each title under documents.rowId, to rank its matches first.
// The triggers mark a changed document's chunks stale. search_index.js marks
// those of changed blocks, and reindexes them all.
const FTS_OPTIONS = `content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '1 2'`;

const createDocumentTrigger = (name, event, row) => `
  CREATE TRIGGER ${name} AFTER ${event} ON documents BEGIN
    INSERT INTO staleSearchChunks VALUES (${row}.rowId * 256)
    ON CONFLICT DO NOTHING;
    INSERT INTO staleSearchChunks
    SELECT DISTINCT ${row}.rowId * 256 + searchChunkIndex FROM blocks WHERE documentId = ${row}.id
    ON CONFLICT DO NOTHING;
  END;`;

export default `
  CREATE VIRTUAL TABLE search USING fts5(text, ${FTS_OPTIONS});
  CREATE VIRTUAL TABLE titleSearch USING fts5(text, ${FTS_OPTIONS});
  CREATE TABLE staleSearchChunks (id INTEGER PRIMARY KEY);
  ALTER TABLE blocks ADD COLUMN searchChunkIndex INTEGER AS (1 + rowId / 128 % 255);

  -- Ranking reads the date of every match, and this index is far smaller than the table.
  CREATE INDEX documentDates ON documents (rowId, updatedAt)
    WHERE deletedAt IS NULL AND importId IS NULL;

  ${createDocumentTrigger('documentInserted', 'INSERT', 'new')}
  ${createDocumentTrigger('documentDeleted', 'DELETE', 'old')}
  CREATE TRIGGER documentUpdated AFTER UPDATE OF title, tags ON documents
  WHEN new.title <> old.title OR new.tags <> old.tags BEGIN
    INSERT INTO staleSearchChunks VALUES (new.rowId * 256)
    ON CONFLICT DO NOTHING;
  END;
`;
