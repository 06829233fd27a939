import {generateNKeysBetween} from 'fractional-indexing';
import {BLOCKS_JSON, decodeBlocks} from './blocks';
import {assertDocumentCapacity} from './document_limit';
import {decodeRecord, getRecordFields} from './record_types';
import {
  deleteRecords,
  getRecord,
  getRecords,
  insertDocuments,
  saveRecords,
  touchDocument,
} from './records';
import {JSON_LIST} from './sql';

export const getDocument = (reader, id) => getRecord(reader, 'document', id);

/**
 * Returns the document with its `blocks`, or null when it does not exist. With
 * `blockLimit` it has only the first blocks.
 */
export async function loadDocument(reader, id, {blockLimit} = {}) {
  const allBlocks = 'blocks WHERE documentId = documents.id';
  const source = blockLimit
    ? `(SELECT * FROM ${allBlocks} ORDER BY sortKey, id LIMIT ${blockLimit})`
    : allBlocks;
  const row = await reader.getFirst(
    `SELECT ${getRecordFields('document').join(',')},
       (SELECT ${BLOCKS_JSON} FROM ${source}) AS blocks
     FROM documents WHERE id = ?`,
    [id],
  );
  return (
    row &&
    Object.assign(decodeRecord('document', row), {
      blocks: decodeBlocks(row.blocks, id),
    })
  );
}

/**
 * Creates documents within the free limit and returns them. A draft holds any
 * document fields, and optionally `blocks` as [{type, content, id?}] in order.
 * A given id must be new.
 */
export async function createDocuments(transaction, drafts, {isSubscribed}) {
  await assertDocumentCapacity(transaction, {
    addedCount: drafts.length,
    isSubscribed,
  });
  const documents = [];
  const blockRecords = [];
  for (const {blocks = [], ...fields} of drafts) {
    const document = {
      ...fields,
      id: fields.id ?? transaction.createId(),
      title: fields.title ?? '',
      tags: fields.tags ?? [],
      createdAt: fields.createdAt ?? fields.updatedAt ?? transaction.now,
      updatedAt: fields.updatedAt ?? fields.createdAt ?? transaction.now,
    };
    const sortKeys = generateNKeysBetween(null, null, blocks.length);
    blocks.forEach(({id, type, content}, index) =>
      blockRecords.push({
        id: id ?? transaction.createId(),
        documentId: document.id,
        sortKey: sortKeys[index],
        type,
        content,
        updatedAt: document.updatedAt,
      }),
    );
    documents.push(document);
  }
  await insertDocuments(transaction, documents, blockRecords);
  return documents;
}

// A move to or from Trash does not edit an example, which therefore does not sync.
function getNextVersion({isExample, version}, fields) {
  const isTrashMove = Object.keys(fields).every(name => name === 'deletedAt');
  return isExample && version === 0 && isTrashMove ? 0 : version + 1;
}

/**
 * Sets fields of stored documents, and returns the updated documents. `changes`
 * is an object of fields, or a function from a document to one. `updatedAt`
 * stays, so that filing or tagging a document does not reorder the Library.
 */
export async function updateDocuments(transaction, ids, changes) {
  const stored = await getRecords(transaction, 'document', ids);
  const documents = stored.map(document => {
    const fields = typeof changes === 'function' ? changes(document) : changes;
    return {...document, ...fields, version: getNextVersion(document, fields)};
  });
  await saveRecords(transaction, 'document', documents);
  return documents;
}

/** Stores an edit to a document's title or blocks, and stamps `updatedAt`. Omit an unchanged `title`. */
export async function editDocument(
  transaction,
  documentId,
  {title, savedBlocks = [], deletedBlockIds = []},
) {
  const updatedAt = transaction.now;
  await saveRecords(
    transaction,
    'block',
    savedBlocks.map(block => ({...block, documentId, updatedAt})),
  );
  await deleteRecords(transaction, 'block', deletedBlockIds);
  if (title === undefined) {
    await touchDocument(transaction, documentId);
  } else {
    await updateDocuments(transaction, [documentId], {title, updatedAt});
  }
}

export async function markDocumentOpened(transaction, id) {
  await transaction.run('UPDATE documents SET openedAt = ? WHERE id = ?', [
    transaction.now,
    id,
  ]);
  transaction.topics.add('recent');
}

async function deleteChildren(transaction, type, table, documentIds, options) {
  const rows = await transaction.getAll(
    `SELECT id FROM ${table} WHERE documentId IN ${JSON_LIST}`,
    [JSON.stringify(documentIds)],
  );
  return deleteRecords(
    transaction,
    type,
    rows.map(row => row.id),
    options,
  );
}

/**
 * Deletes documents with their blocks, link statuses and attachment rows.
 * Returns the attachments, whose files the caller deletes after the commit.
 */
export async function purgeDocuments(transaction, ids, options) {
  await deleteRecords(transaction, 'document', ids, options);
  await deleteChildren(transaction, 'block', 'blocks', ids, options);
  await deleteChildren(transaction, 'link', 'links', ids, options);
  return deleteChildren(transaction, 'attachment', 'attachments', ids, options);
}

/**
 * Purges new documents that were never edited: the one with `id`, or without
 * an id all of them. Returns their attachments, as purgeDocuments does.
 */
export async function discardUntouchedDocuments(transaction, id = null) {
  const rows = await transaction.getAll(
    `SELECT id FROM documents WHERE version = 0 AND isExample = 0 AND id = coalesce(?, id)
     AND id NOT IN (SELECT documentId FROM composerDrafts)`,
    [id],
  );
  return rows.length > 0
    ? purgeDocuments(
        transaction,
        rows.map(row => row.id),
      )
    : [];
}
