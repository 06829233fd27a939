import {RECORD_CHECKS} from '../formats/backup/record_shapes';

/** True when the envelope of a pulled record is one that this version writes. */
export const isKnownRecord = ({type, writeIds}) =>
  Object.hasOwn(RECORD_CHECKS, type) &&
  Array.isArray(writeIds) &&
  writeIds.every(id => typeof id === 'string');

/** True when the app can store and show the `fields` of a known record. A tombstone's null is valid. */
export const hasValidFields = ({id, type, fields}) =>
  fields === null || RECORD_CHECKS[type]({...fields, id});
