// Synced record types have no foreign keys and no unique constraint beyond
// the id, because sync delivers records in any order.
export default `
  CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    parentId TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    importId TEXT
  );

  CREATE TABLE documents (
    rowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    folderId TEXT,
    isExample INTEGER NOT NULL,
    isFavorite INTEGER NOT NULL,
    favoriteSortKey TEXT,
    tags TEXT NOT NULL,
    dayDate TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    openedAt INTEGER,
    importId TEXT,
    version INTEGER NOT NULL,
    displayTitle TEXT NOT NULL DEFAULT '',
    titleSortKey TEXT NOT NULL DEFAULT '',
    preview TEXT NOT NULL DEFAULT '',
    leadingType TEXT,
    searchTitle TEXT,
    searchTags TEXT
  );
  CREATE INDEX documentsByUpdatedAt ON documents (updatedAt)
    WHERE deletedAt IS NULL AND importId IS NULL;
  CREATE INDEX documentsByOpenedAt ON documents (openedAt)
    WHERE deletedAt IS NULL AND importId IS NULL AND openedAt IS NOT NULL;
  CREATE INDEX documentsByDay ON documents (dayDate) WHERE dayDate IS NOT NULL;
  CREATE INDEX documentsByImport ON documents (importId) WHERE importId IS NOT NULL;
  CREATE INDEX uneditedDocuments ON documents (isExample) WHERE version = 0;

  CREATE TABLE documentTags (
    tagKey TEXT NOT NULL,
    documentId TEXT NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (tagKey, documentId)
  ) WITHOUT ROWID;
  CREATE INDEX documentTagsByDocument ON documentTags (documentId);

  CREATE TABLE blocks (
    rowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    documentId TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    type TEXT NOT NULL,
    content TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    searchText TEXT
  );
  CREATE INDEX blocksByDocument ON blocks (documentId, sortKey);
  CREATE INDEX checklistItemsByDocument ON blocks (documentId, content ->> 'checked')
    WHERE type = 'checklist' AND content ->> 'cleared' IS NOT 1;
  CREATE INDEX tasksByDueDay ON blocks (content ->> 'dueDay') WHERE type = 'task';
  CREATE INDEX documentLinksByTarget ON blocks (content ->> 'targetId') WHERE type = 'docLink';

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    documentId TEXT NOT NULL,
    kind TEXT NOT NULL,
    fileName TEXT NOT NULL,
    mime TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    localPath TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE INDEX attachmentsByDocument ON attachments (documentId);

  CREATE TABLE links (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    url TEXT NOT NULL,
    title TEXT,
    status TEXT NOT NULL,
    dayDate TEXT,
    documentId TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE INDEX linksByDocument ON links (documentId, url);

  -- A row whose record no longer exists is a tombstone.
  CREATE TABLE syncRecords (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    documentId TEXT,
    isDirty INTEGER NOT NULL,
    serverTag TEXT,
    baseSnapshot TEXT,
    pendingSnapshot TEXT,
    writeIds TEXT
  );
  CREATE INDEX dirtySyncRecords ON syncRecords (isDirty) WHERE isDirty = 1;
`;
