import {RECORD_TYPES} from '../database/record_types';
import {getRecords} from '../database/records';
import {groupItems} from '../utils/collections';

/** The version of the record format. A device pauses at a record with a higher one. */
export const RECORD_SCHEMA_VERSION = 1;

/** Returns the fields of `record` that sync, or null for no record. */
export function getSyncedFields(type, record) {
  if (!record) {
    return null;
  }
  const fields = {};
  for (const key of RECORD_TYPES[type].syncedFields) {
    // Each device derives the localPath of an attachment itself.
    if (key !== 'localPath') {
      fields[key] = record[key] ?? null;
    }
  }
  return fields;
}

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
