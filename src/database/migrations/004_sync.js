export default `
  -- isPurged: this device deleted the record by purging its document.
  ALTER TABLE syncRecords ADD COLUMN isPurged INTEGER NOT NULL DEFAULT 0;
  -- 'delete' or 'purge': a pulled tombstone that applies when the pull completes.
  ALTER TABLE syncRecords ADD COLUMN deferredDeletion TEXT;
  CREATE INDEX deferredSyncRecords ON syncRecords (type) WHERE deferredDeletion IS NOT NULL;
  CREATE INDEX purgedSyncRecords ON syncRecords (id) WHERE isPurged = 1 AND type = 'document';

  -- One row.
  CREATE TABLE syncState (
    deviceId TEXT,
    accountId TEXT,
    zoneId TEXT,
    cursor TEXT,
    lastSyncedAt INTEGER
  );
  INSERT INTO syncState DEFAULT VALUES;
`;
