// Each Library list (all documents, one folder, one tag) has one index per sort
// field, so a page never sorts. documentTags carries copies of the sort fields
// for that purpose, and the triggers keep them equal to the document's.
const VISIBLE = 'deletedAt IS NULL AND importId IS NULL';
const COPY_DOCUMENT_FIELDS = `
  UPDATE documentTags SET (isVisible, titleSortKey, createdAt, updatedAt) = (
    SELECT ${VISIBLE}, titleSortKey, createdAt, updatedAt
    FROM documents WHERE id = documentId
  )`;

export default `
  CREATE INDEX documentsByCreatedAt ON documents (createdAt) WHERE ${VISIBLE};
  CREATE INDEX documentsByTitle ON documents (titleSortKey) WHERE ${VISIBLE};

  CREATE INDEX folderDocumentsByUpdatedAt ON documents (folderId, updatedAt)
    WHERE ${VISIBLE} AND folderId IS NOT NULL;
  CREATE INDEX folderDocumentsByCreatedAt ON documents (folderId, createdAt)
    WHERE ${VISIBLE} AND folderId IS NOT NULL;
  -- The sidebar lists documents without a folder by title too.
  CREATE INDEX folderDocumentsByTitle ON documents (folderId, titleSortKey)
    WHERE ${VISIBLE};

  CREATE INDEX favoriteDocuments ON documents (favoriteSortKey, id)
    WHERE ${VISIBLE} AND isFavorite = 1;
  CREATE INDEX trashedDocuments ON documents (deletedAt)
    WHERE deletedAt IS NOT NULL AND importId IS NULL;

  ALTER TABLE documentTags ADD COLUMN isVisible INTEGER;
  ALTER TABLE documentTags ADD COLUMN titleSortKey TEXT;
  ALTER TABLE documentTags ADD COLUMN createdAt INTEGER;
  ALTER TABLE documentTags ADD COLUMN updatedAt INTEGER;
  CREATE INDEX documentTagsByUpdatedAt ON documentTags (tagKey, updatedAt) WHERE isVisible = 1;
  CREATE INDEX documentTagsByCreatedAt ON documentTags (tagKey, createdAt) WHERE isVisible = 1;
  CREATE INDEX documentTagsByTitle ON documentTags (tagKey, titleSortKey) WHERE isVisible = 1;

  CREATE TRIGGER documentTagInserted AFTER INSERT ON documentTags BEGIN
    ${COPY_DOCUMENT_FIELDS} WHERE tagKey = new.tagKey AND documentId = new.documentId;
  END;
  CREATE TRIGGER taggedDocumentUpdated
  AFTER UPDATE OF titleSortKey, createdAt, deletedAt, importId ON documents
  WHEN new.tags <> '[]' AND
    (new.titleSortKey, new.createdAt, new.deletedAt, new.importId) IS NOT
    (old.titleSortKey, old.createdAt, old.deletedAt, old.importId)
  BEGIN
    ${COPY_DOCUMENT_FIELDS} WHERE documentId = new.id;
  END;
  -- Each save of text runs this one, so it leaves the other indexes alone.
  CREATE TRIGGER taggedDocumentEdited AFTER UPDATE OF updatedAt ON documents
  WHEN new.tags <> '[]' AND new.updatedAt <> old.updatedAt
  BEGIN
    UPDATE documentTags SET updatedAt = new.updatedAt WHERE documentId = new.id;
  END;
`;
