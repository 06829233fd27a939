import {DAY_MS} from '../utils/dates';
import {deleteRecords, getRecord, saveRecords} from './records';
import {JSON_LIST} from './sql';

/** Undo history and an edit from another device can restore a block in this time. */
export const ORPHAN_GRACE_PERIOD_MS = 7 * DAY_MS;

export const getAttachment = (reader, id) =>
  getRecord(reader, 'attachment', id);

/** Stores a new attachment. It is an orphan candidate until a block references it. */
export async function createAttachment(transaction, fields) {
  const attachment = {...fields, updatedAt: transaction.now};
  await saveRecords(transaction, 'attachment', [attachment]);
  await transaction.run('INSERT INTO orphanCandidates (localPath) VALUES (?)', [
    attachment.localPath,
  ]);
  return attachment;
}

async function updateOrphanCandidates(transaction, filePaths) {
  await transaction.run(
    `INSERT OR IGNORE INTO orphanCandidates (localPath)
     SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM attachments WHERE localPath = value)`,
    [JSON.stringify(filePaths)],
  );
  await transaction.run(
    `DELETE FROM orphanCandidates WHERE EXISTS (
       SELECT 1 FROM attachments WHERE localPath = orphanCandidates.localPath AND EXISTS (
         SELECT 1 FROM blocks WHERE type IN ('image', 'drawing', 'file')
           AND content ->> 'attachmentId' = +attachments.id
       )
     )`,
  );
  await transaction.run(
    'UPDATE orphanCandidates SET detectedAt = ? WHERE detectedAt IS NULL',
    [transaction.now],
  );
}

/**
 * Deletes the attachments that no block has referenced for the grace period.
 * `filePaths` lists the local paths on disk, so that a file without a row
 * expires too. Returns [{localPath}], which the caller deletes after the commit.
 */
export async function deleteExpiredOrphans(transaction, filePaths) {
  await updateOrphanCandidates(transaction, filePaths);
  const expired = await transaction.getAll(
    'DELETE FROM orphanCandidates WHERE detectedAt <= ? RETURNING localPath',
    [transaction.now - ORPHAN_GRACE_PERIOD_MS],
  );
  const rows = await transaction.getAll(
    `SELECT id FROM attachments WHERE localPath IN ${JSON_LIST}`,
    [JSON.stringify(expired.map(candidate => candidate.localPath))],
  );
  await deleteRecords(
    transaction,
    'attachment',
    rows.map(row => row.id),
  );
  return expired;
}
