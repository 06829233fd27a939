import {RECORD_TYPES} from '../database/record_types';
import {getRecords} from '../database/records';
import {groupItems} from '../utils/collections';

/** The version of the record format. A device pauses at a record with a higher one. */
export const RECORD_SCHEMA_VERSION = 1;

// Each device derives the localPath of an attachment itself.
const getSyncedKeys = type =>
  RECORD_TYPES[type].syncedFields.filter(key => key !== 'localPath');

/** Returns the fields of `record` that sync, or null for no record. */
export const getSyncedFields = (type, record) =>
  record
    ? Object.fromEntries(
        getSyncedKeys(type).map(key => [key, record[key] ?? null]),
      )
    : null;

/** Returns a Map from id to stored record for `references`, which are `{id, type}`. */
export async function getRecordsById(reader, references) {
  const recordsById = new Map();
  for (const [type, group] of groupItems(
    references,
    reference => reference.type,
  )) {
    const records = await getRecords(
      reader,
      type,
      group.map(reference => reference.id),
    );
    records.forEach(record => recordsById.set(record.id, record));
  }
  return recordsById;
}
