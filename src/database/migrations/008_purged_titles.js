// A link stores the title that its target had when it was inserted. This keeps
// the title that the target had last, for the documents that links point to.
export default `
  CREATE TABLE purgedTitles (
    id TEXT PRIMARY KEY,
    displayTitle TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TRIGGER keepTitleOfLinkTarget AFTER DELETE ON documents
  WHEN EXISTS (SELECT 1 FROM blocks WHERE type = 'docLink' AND content ->> 'targetId' = +old.id)
  BEGIN
    INSERT OR REPLACE INTO purgedTitles (id, displayTitle) VALUES (old.id, old.displayTitle);
  END;
`;
