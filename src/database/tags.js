import {deduplicateTags, getTagKey} from '../utils/tags';
import {updateDocuments} from './documents';
import {JSON_LIST} from './sql';

/** Lists the tags of visible documents as {tagKey, name, documentCount}, most used first. */
export const listTags = reader =>
  reader.getAll(
    `SELECT tagKey, documentCount, (
       SELECT name FROM documentTags WHERE tagKey = tagCounts.tagKey AND isVisible = 1
       ORDER BY createdAt LIMIT 1
     ) AS name
     FROM tagCounts WHERE documentCount > 0 ORDER BY documentCount DESC, tagKey`,
  );

/** Lists the tags of `documentIds`, with `documentCount` counting only those documents. */
export const listDocumentTags = (reader, documentIds) =>
  reader.getAll(
    `SELECT tagKey, min(name) AS name, count(*) AS documentCount FROM documentTags
     WHERE documentId IN ${JSON_LIST} GROUP BY tagKey`,
    [JSON.stringify(documentIds)],
  );

/** Returns the id of every document with the tag, those in Trash included. */
export async function listTaggedDocumentIds(reader, tagKey) {
  const rows = await reader.getAll(
    'SELECT documentId FROM documentTags WHERE tagKey = ?',
    [tagKey],
  );
  return rows.map(row => row.documentId);
}

/** Returns the spelling that the library already uses for each name, else the name. */
export async function resolveTagSpellings(reader, names) {
  const rows = await reader.getAll(
    `SELECT (
       SELECT name FROM documentTags WHERE tagKey = value AND isVisible = 1
       ORDER BY createdAt LIMIT 1
     ) AS name FROM json_each(?) ORDER BY key`,
    [JSON.stringify(names.map(getTagKey))],
  );
  return names.map((name, index) => rows[index].name ?? name);
}

const updateTags = (transaction, ids, transformTags) =>
  updateDocuments(transaction, ids, ({tags}) => ({
    tags: deduplicateTags(transformTags(tags)),
  }));

export const addTags = (transaction, ids, names) =>
  updateTags(transaction, ids, tags => [...tags, ...names]);

export const removeTag = (transaction, ids, tagKey) =>
  updateTags(transaction, ids, tags =>
    tags.filter(tag => getTagKey(tag) !== tagKey),
  );

/** Replaces a tag in place. A document that already has `name` keeps it once. */
export const replaceTag = (transaction, ids, tagKey, name) =>
  updateTags(transaction, ids, tags =>
    tags.map(tag => (getTagKey(tag) === tagKey ? name : tag)),
  );
