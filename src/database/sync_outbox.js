import {MAX_COUNTED_CHANGES} from '../utils/sync_transfer';
import {RECORD_TYPES} from './record_types';
import {selectSyncRecords} from './sync_records';

// Unedited documents and unfinished imports are held back, with their children.
const IS_PUSHABLE = `isDirty = 1
  AND NOT EXISTS (SELECT 1 FROM documents
    WHERE documents.id = syncRecords.documentId AND (version = 0 OR importId IS NOT NULL))
  AND NOT EXISTS (SELECT 1 FROM folders
    WHERE folders.id = syncRecords.id AND importId IS NOT NULL)`;

const IS_LIVE = `CASE type ${Object.entries(RECORD_TYPES)
  .map(
    ([type, {table}]) =>
      `WHEN '${type}' THEN EXISTS (SELECT 1 FROM ${table} WHERE ${table}.id = syncRecords.id)`,
  )
  .join(' ')} END`;

const IS_PURGED_CHILD = "(isPurged = 1 AND type <> 'document')";

const CONDITIONS_BY_STAGE = {
  attachments: `type = 'attachment' AND ${IS_LIVE}`,
  records: `type <> 'attachment' AND ${IS_LIVE}`,
  tombstones: `NOT ${IS_PURGED_CHILD} AND NOT ${IS_LIVE}`,
  // The server must have the tombstone of a document before those of its children.
  purgedChildren: `${IS_PURGED_CHILD} AND NOT EXISTS (SELECT 1 FROM syncRecords AS parent
    WHERE parent.id = syncRecords.documentId AND parent.isDirty = 1 AND parent.isPurged = 1)`,
};

/** The stages of a push, in order. */
export const PUSH_STAGES = Object.keys(CONDITIONS_BY_STAGE);

/** Returns the next page of the sync records that `stage` pushes, in `rowId` order. */
export const listPushableRecords = (reader, {stage, afterRowId, limit}) =>
  selectSyncRecords(
    reader,
    `WHERE syncRecords.rowid > ? AND ${IS_PUSHABLE} AND ${CONDITIONS_BY_STAGE[stage]}
     ORDER BY syncRecords.rowid LIMIT ?`,
    [afterRowId, limit],
  );

/** Counts the documents, folders and manual links to push, up to MAX_COUNTED_CHANGES + 1. */
export async function countWaitingChanges(reader) {
  const {count} = await reader.getFirst(
    `SELECT count(*) AS count FROM (
       SELECT DISTINCT coalesce(documentId, id) FROM syncRecords
       WHERE ${IS_PUSHABLE} LIMIT ${MAX_COUNTED_CHANGES + 1})`,
  );
  return count;
}
