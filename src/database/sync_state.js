import {RECORD_TYPES} from './record_types';

/** Returns `{deviceId, accountId, zoneId, cursor, lastSyncedAt}`, each null until first set. */
export const getSyncState = reader =>
  reader.getFirst('SELECT * FROM syncState');

export function updateSyncState(transaction, fields) {
  const assignments = Object.keys(fields).map(column => `${column} = ?`);
  return transaction.run(
    `UPDATE syncState SET ${assignments.join(', ')}`,
    Object.values(fields),
  );
}

/**
 * Forgets every server version, and flags all records for upload to
 * `accountId`. Without a base, the next pull can only add to local data.
 */
export async function resetSyncState(transaction, accountId) {
  await transaction.run(
    `UPDATE syncRecords SET isDirty = 0, isPurged = 0, deferredDeletion = NULL,
       serverTag = NULL, baseSnapshot = NULL, pendingSnapshot = NULL, writeIds = NULL`,
  );
  for (const {table} of Object.values(RECORD_TYPES)) {
    await transaction.run(
      `UPDATE syncRecords SET isDirty = 1 WHERE id IN (SELECT id FROM ${table})`,
    );
  }
  await updateSyncState(transaction, {
    accountId,
    zoneId: null,
    cursor: null,
    lastSyncedAt: null,
  });
}
