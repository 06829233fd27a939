// The one write path. Each function updates the rows, their sync flags and the
// derived tables in the caller's transaction.
import {groupItems, indexById} from '../utils/collections';
import {buildSummary, SUMMARY_COLUMNS} from './document_summaries';
import {replaceDocumentTags} from './document_tags';
import {markRecordsDeleted, markRecordsDirty} from './dirty_flags';
import {
  indexLinkRecords,
  indexNewTextLinks,
  indexTextLinks,
  unindexLinkRecords,
  unindexTextLinks,
} from './link_index';
import {decodeRecord, getRecordFields, RECORD_TYPES} from './record_types';
import {markBlockChunksStale} from './search_index';
import {buildUpsertClause, insertRows, JSON_LIST} from './sql';

// A record from sync or a backup lacks these, and must not reset them.
const INSERT_ONLY_COLUMNS = new Set(['id', 'openedAt', 'importId']);

/** Returns the records of `type` selected by `clause`, the SQL after FROM. */
export async function selectRecords(reader, type, clause, params) {
  const rows = await reader.getAll(
    `SELECT ${getRecordFields(type).join(',')} FROM ${RECORD_TYPES[type].table} ${clause}`,
    params,
  );
  return rows.map(row => decodeRecord(type, row));
}

/** Returns the records with these ids, in no particular order. */
export const getRecords = (reader, type, ids) =>
  selectRecords(reader, type, `WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);

export async function getRecord(reader, type, id) {
  const [record] = await selectRecords(reader, type, 'WHERE id = ?', [id]);
  return record ?? null;
}

function upsertRows(transaction, type, records, extraColumns = []) {
  const {table, encode, derivedColumns = []} = RECORD_TYPES[type];
  const columns = [
    ...getRecordFields(type),
    ...derivedColumns,
    ...extraColumns,
  ];
  return insertRows(transaction, {
    table,
    columns,
    rows: records.map(record => {
      const encoded = encode?.(record);
      return columns.map(column => encoded?.[column] ?? record[column] ?? null);
    }),
    onConflict: buildUpsertClause(
      columns.filter(column => !INSERT_ONLY_COLUMNS.has(column)),
    ),
  });
}

// The 'filing' topic lets counts of folders and Trash ignore edits to text.
const isRefiled = (document, stored) =>
  !stored ||
  stored.folderId !== (document.folderId ?? null) ||
  stored.deletedAt !== (document.deletedAt ?? null);

const getTitleBlock = ({id, title, updatedAt}) => ({
  id,
  documentId: id,
  type: 'title',
  content: {text: title},
  updatedAt,
});

async function saveDocuments(transaction, documents) {
  const ids = documents.map(document => document.id);
  const stored = indexById(await getRecords(transaction, 'document', ids));
  await upsertRows(transaction, 'document', documents);

  if (
    documents.some(document => isRefiled(document, stored.get(document.id)))
  ) {
    transaction.topics.add('filing');
  }
  const retitled = documents.filter(
    ({id, title}) => stored.get(id)?.title !== title,
  );
  retitled.forEach(({id}) => transaction.staleSummaryIds.add(id));
  await indexTextLinks(transaction, retitled.map(getTitleBlock));
  await replaceDocumentTags(
    transaction,
    documents.filter(
      ({id, tags}) =>
        JSON.stringify(stored.get(id)?.tags ?? []) !== JSON.stringify(tags),
    ),
  );
}

async function saveBlocks(transaction, blocks) {
  await upsertRows(transaction, 'block', blocks);
  await markBlockChunksStale(
    transaction,
    blocks.map(block => block.id),
  );
  blocks.forEach(block => transaction.staleSummaryIds.add(block.documentId));
  await indexTextLinks(transaction, blocks);
}

function reportChange(transaction, type, records) {
  transaction.topics.add(type);
  for (const record of records) {
    const documentId = type === 'document' ? record.id : record.documentId;
    if (documentId) {
      transaction.documentIds.add(documentId);
    }
  }
}

/**
 * Inserts or replaces complete records; an omitted nullable field is null.
 * Sync passes `isDirty: false` for what it received, and sets the flags itself.
 */
export async function saveRecords(
  transaction,
  type,
  records,
  {isDirty = true} = {},
) {
  if (records.length === 0) {
    return;
  }
  if (type === 'document') {
    await saveDocuments(transaction, records);
  } else if (type === 'block') {
    await saveBlocks(transaction, records);
  } else {
    await upsertRows(transaction, type, records);
  }
  if (type === 'link') {
    await indexLinkRecords(transaction, records);
  }
  if (isDirty) {
    await markRecordsDirty(transaction, type, records);
  }
  reportChange(transaction, type, records);
}

/**
 * Saves `documents` and all their `blocks`, in order, under ids that were never
 * stored. Unlike saveRecords it has nothing to read back or to replace.
 */
export async function insertDocuments(transaction, documents, blocks) {
  if (documents.length === 0) {
    return;
  }
  const blocksByDocument = groupItems(blocks, block => block.documentId);
  const summarizedDocuments = documents.map(document => ({
    ...document,
    ...buildSummary(document.title, blocksByDocument.get(document.id) ?? []),
  }));
  // Blocks come first, because inserting a document marks its chunks stale.
  await upsertRows(transaction, 'block', blocks);
  await upsertRows(
    transaction,
    'document',
    summarizedDocuments,
    SUMMARY_COLUMNS,
  );
  await replaceDocumentTags(
    transaction,
    documents.filter(({tags}) => tags.length > 0),
  );
  await indexNewTextLinks(
    transaction,
    documents.map(getTitleBlock).concat(blocks),
  );
  await markRecordsDirty(transaction, 'document', documents);
  reportChange(transaction, 'document', documents);
  transaction.topics.add('filing');
  if (blocks.length > 0) {
    await markRecordsDirty(transaction, 'block', blocks);
    transaction.topics.add('block');
  }
}

/** Stamps an edit to a document's blocks, without rewriting its other fields. */
export async function touchDocument(transaction, id) {
  await transaction.run(
    'UPDATE documents SET updatedAt = ?, version = version + 1 WHERE id = ?',
    [transaction.now, id],
  );
  await markRecordsDirty(transaction, 'document', [{id}]);
  reportChange(transaction, 'document', [{id}]);
}

/** Deletes records, without their children, and returns the deleted records. */
export async function deleteRecords(
  transaction,
  type,
  ids,
  {isDirty = true} = {},
) {
  if (ids.length === 0) {
    return [];
  }
  if (type === 'block') {
    await markBlockChunksStale(transaction, ids);
  }
  const rows = await transaction.getAll(
    `DELETE FROM ${RECORD_TYPES[type].table} WHERE id IN ${JSON_LIST}
     RETURNING ${getRecordFields(type).join(',')}`,
    [JSON.stringify(ids)],
  );
  const records = rows.map(row => decodeRecord(type, row));
  if (type === 'document') {
    transaction.topics.add('filing');
    await unindexTextLinks(transaction, ids);
    await replaceDocumentTags(
      transaction,
      ids.map(id => ({id, tags: []})),
    );
  } else if (type === 'block') {
    await unindexTextLinks(transaction, ids);
    records.forEach(block => transaction.staleSummaryIds.add(block.documentId));
  } else if (type === 'link') {
    await unindexLinkRecords(transaction, records);
  }
  if (isDirty) {
    await markRecordsDeleted(transaction, type, records);
  }
  reportChange(transaction, type, records);
  return records;
}
