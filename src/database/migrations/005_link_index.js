// Both tables are derived: link_index.js maintains them.
export default `
  -- One row per URL and block. blockId is the document id for the title.
  CREATE TABLE linkOccurrences (
    blockId TEXT NOT NULL,
    url TEXT NOT NULL,
    documentId TEXT NOT NULL,
    title TEXT,
    PRIMARY KEY (blockId, url)
  ) WITHOUT ROWID;
  CREATE INDEX linkOccurrencesByDocument ON linkOccurrences (documentId, url);

  -- One row per manual link, and per URL and document. The Links screen reads it.
  CREATE TABLE linkEntries (
    id TEXT PRIMARY KEY,
    url TEXT NOT NULL,
    title TEXT,
    status TEXT NOT NULL,
    dayDate TEXT,
    documentId TEXT,
    blockId TEXT,
    createdAt INTEGER NOT NULL,
    searchText TEXT NOT NULL
  );
  CREATE INDEX linkEntriesByCreatedAt ON linkEntries (createdAt);
  CREATE INDEX linkEntriesByStatus ON linkEntries (status, createdAt);
  CREATE INDEX linkEntriesByDocument ON linkEntries (documentId);
  CREATE INDEX linkEntriesByDay ON linkEntries (dayDate) WHERE dayDate IS NOT NULL;
`;
