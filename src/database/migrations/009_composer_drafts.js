// The drawing or formula being composed for a document, as JSON. It is local:
// neither sync nor a backup carries it.
export default `
  CREATE TABLE composerDrafts (
    documentId TEXT PRIMARY KEY,
    draft TEXT NOT NULL
  );

  CREATE TRIGGER deleteComposerDraftOfDocument AFTER DELETE ON documents
  BEGIN
    DELETE FROM composerDrafts WHERE documentId = old.id;
  END;
`;
