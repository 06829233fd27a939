const MARK_PREVIOUS_ATTACHMENT = `
  INSERT INTO orphanCandidates (localPath)
  SELECT localPath FROM attachments WHERE id = old.content ->> 'attachmentId'
  ON CONFLICT (localPath) DO UPDATE SET detectedAt = NULL;`;

// An attachment becomes a candidate when a block stops referencing it. A row
// that sync delivered ahead of its block is therefore never a candidate.
export default `
  CREATE TABLE orphanCandidates (
    localPath TEXT PRIMARY KEY,
    detectedAt INTEGER
  ) WITHOUT ROWID;

  CREATE INDEX attachmentsByLocalPath ON attachments (localPath);
  CREATE INDEX blocksByAttachment ON blocks (content ->> 'attachmentId')
    WHERE type IN ('image', 'drawing', 'file');

  CREATE TRIGGER markAttachmentOfDeletedBlock AFTER DELETE ON blocks
  WHEN old.type IN ('image', 'drawing', 'file')
  BEGIN ${MARK_PREVIOUS_ATTACHMENT} END;

  CREATE TRIGGER markAttachmentOfUpdatedBlock AFTER UPDATE OF content ON blocks
  WHEN old.type IN ('image', 'drawing', 'file')
    AND old.content ->> 'attachmentId' IS NOT new.content ->> 'attachmentId'
  BEGIN ${MARK_PREVIOUS_ATTACHMENT} END;
`;
