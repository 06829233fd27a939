// Maintains linkEntries, the derived table behind the Links screen, from two
// inputs: the URLs in documents' text, and link records (manual links, and the
// status and day of collected ones).
import {collectBlockLinks} from '../utils/block_links';
import {foldText} from '../utils/search_text';
import {buildUpsertClause, insertRows, JSON_LIST} from './sql';

const UPDATED_COLUMNS = [
  'url',
  'title',
  'status',
  'dayDate',
  'documentId',
  'blockId',
  'searchText',
];
const ENTRY_COLUMNS = ['id', 'createdAt', ...UPDATED_COLUMNS];

const getCollectedEntryId = ({documentId, url}) => `${documentId} ${url}`;

function saveEntries(transaction, entries) {
  transaction.topics.add('link');
  return insertRows(transaction, {
    table: 'linkEntries',
    columns: ENTRY_COLUMNS,
    rows: entries.map(entry => {
      const row = {
        ...entry,
        searchText: foldText(`${entry.title ?? ''} ${entry.url}`),
      };
      return ENTRY_COLUMNS.map(column => row[column] ?? null);
    }),
    onConflict: buildUpsertClause(UPDATED_COLUMNS),
  });
}

async function deleteEntries(transaction, ids) {
  if (ids.length > 0) {
    await transaction.run(`DELETE FROM linkEntries WHERE id IN ${JSON_LIST}`, [
      JSON.stringify(ids),
    ]);
  }
}

// Each element of `changes` is {documentId, url, updatedAt?}. Its entry exists
// exactly while the URL occurs in the document.
async function refreshCollectedEntries(transaction, changes) {
  if (changes.length === 0) {
    return;
  }
  const rows = await transaction.getAll(
    `SELECT changed.key AS changeIndex, blockId, occurrence.title, status, dayDate
     FROM json_each(?) AS changed
     CROSS JOIN linkOccurrences AS occurrence
       ON occurrence.documentId = value ->> 0 AND occurrence.url = value ->> 1
     LEFT JOIN links ON links.documentId = occurrence.documentId AND links.url = occurrence.url
     ORDER BY changed.key, occurrence.title IS NOT NULL, blockId DESC`,
    [JSON.stringify(changes.map(({documentId, url}) => [documentId, url]))],
  );
  // The last row of a change wins: the oldest labelled occurrence, else the oldest.
  const entries = new Map();
  for (const {changeIndex, blockId, title, status, dayDate} of rows) {
    const {documentId, url, updatedAt} = changes[changeIndex];
    const id = getCollectedEntryId({documentId, url});
    entries.set(id, {
      id,
      url,
      title,
      status: status ?? 'toSee',
      dayDate,
      documentId,
      blockId,
      createdAt: updatedAt ?? transaction.now,
    });
  }
  await saveEntries(transaction, [...entries.values()]);
  await deleteEntries(
    transaction,
    changes.map(getCollectedEntryId).filter(id => !entries.has(id)),
  );
}

const deleteOccurrences = (transaction, blockIds) =>
  transaction.getAll(
    `DELETE FROM linkOccurrences WHERE blockId IN ${JSON_LIST} RETURNING documentId, url`,
    [JSON.stringify(blockIds)],
  );

// `removed` holds the {documentId, url} of the occurrences that `blocks` replace.
async function addOccurrences(transaction, blocks, removed) {
  const added = [];
  for (const block of blocks) {
    for (const {url, title} of collectBlockLinks(block)) {
      const {id: blockId, documentId, updatedAt} = block;
      added.push({url, title, blockId, documentId, updatedAt});
    }
  }
  await insertRows(transaction, {
    table: 'linkOccurrences',
    columns: ['blockId', 'url', 'documentId', 'title'],
    rows: added.map(link => [
      link.blockId,
      link.url,
      link.documentId,
      link.title,
    ]),
    onConflict: 'ON CONFLICT DO NOTHING',
  });
  const changes = new Map(
    [...removed, ...added].map(link => [getCollectedEntryId(link), link]),
  );
  await refreshCollectedEntries(transaction, [...changes.values()]);
}

export const indexNewTextLinks = (transaction, blocks) =>
  addOccurrences(transaction, blocks, []);

export async function indexTextLinks(transaction, blocks) {
  if (blocks.length > 0) {
    const blockIds = blocks.map(block => block.id);
    const removed = await deleteOccurrences(transaction, blockIds);
    await addOccurrences(transaction, blocks, removed);
  }
}

export async function unindexTextLinks(transaction, blockIds) {
  await refreshCollectedEntries(
    transaction,
    await deleteOccurrences(transaction, blockIds),
  );
}

const isManual = link => link.source === 'manual';
const isCollected = link => link.source === 'auto';

export async function indexLinkRecords(transaction, links) {
  await saveEntries(transaction, links.filter(isManual));
  await refreshCollectedEntries(transaction, links.filter(isCollected));
}

export async function unindexLinkRecords(transaction, links) {
  await deleteEntries(
    transaction,
    links.filter(isManual).map(link => link.id),
  );
  await refreshCollectedEntries(transaction, links.filter(isCollected));
}
