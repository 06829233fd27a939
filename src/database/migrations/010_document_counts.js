// The number of visible documents in each folder and with each tag, so that
// the sidebar and the Library need not count them. A row can hold 0.
const addToFolderCount = (row, difference) => `
  INSERT INTO folderCounts SELECT coalesce(${row}.folderId, ''), ${difference}
  WHERE ${row}.deletedAt IS NULL AND ${row}.importId IS NULL
  ON CONFLICT DO UPDATE SET documentCount = documentCount + excluded.documentCount;`;

const addToTagCount = (row, difference) => `
  INSERT INTO tagCounts SELECT ${row}.tagKey, ${difference} WHERE ${row}.isVisible = 1
  ON CONFLICT DO UPDATE SET documentCount = documentCount + excluded.documentCount;`;

export default `
  -- folderId is '' for the documents without a folder.
  CREATE TABLE folderCounts (
    folderId TEXT PRIMARY KEY,
    documentCount INTEGER NOT NULL
  ) WITHOUT ROWID;
  INSERT INTO folderCounts SELECT coalesce(folderId, ''), count(*) FROM documents
    WHERE deletedAt IS NULL AND importId IS NULL GROUP BY 1;

  CREATE TRIGGER countInsertedDocument AFTER INSERT ON documents
  BEGIN ${addToFolderCount('new', 1)} END;
  CREATE TRIGGER countDeletedDocument AFTER DELETE ON documents
  BEGIN ${addToFolderCount('old', -1)} END;
  CREATE TRIGGER countUpdatedDocument AFTER UPDATE OF folderId, deletedAt, importId ON documents
  BEGIN ${addToFolderCount('old', -1)} ${addToFolderCount('new', 1)} END;

  CREATE TABLE tagCounts (
    tagKey TEXT PRIMARY KEY,
    documentCount INTEGER NOT NULL
  ) WITHOUT ROWID;
  INSERT INTO tagCounts SELECT tagKey, count(*) FROM documentTags WHERE isVisible = 1 GROUP BY 1;

  -- A new row of documentTags gets its isVisible through an update.
  CREATE TRIGGER countUpdatedTag AFTER UPDATE OF isVisible ON documentTags
  BEGIN ${addToTagCount('old', -1)} ${addToTagCount('new', 1)} END;
  CREATE TRIGGER countDeletedTag AFTER DELETE ON documentTags
  BEGIN ${addToTagCount('old', -1)} END;
`;
