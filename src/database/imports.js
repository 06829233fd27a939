// Documents and folders with an `importId` are hidden until publishImport.
import {createDocuments, purgeDocuments} from './documents';
import {deleteRecords, saveRecords} from './records';

const DOCUMENTS_PER_PURGE = 100;
const MATCHES_IMPORT =
  'importId IS NOT NULL AND importId = coalesce(?, importId)';
const PUBLISHED_TOPICS = [
  'document',
  'filing',
  'block',
  'folder',
  'attachment',
  'link',
  'tag',
];

export async function saveImportBatch(
  transaction,
  {folders, drafts, attachments},
  {isSubscribed},
) {
  await saveRecords(transaction, 'folder', folders);
  await createDocuments(
    transaction,
    drafts.filter(draft => !draft.deletedAt),
    {isSubscribed},
  );
  // The free limit does not count documents in Trash.
  await createDocuments(
    transaction,
    drafts.filter(draft => draft.deletedAt),
    {isSubscribed: true},
  );
  await saveRecords(transaction, 'attachment', attachments);
  // Nothing visible has changed, so no list needs to reload.
  transaction.topics.clear();
}

/** Makes a whole import visible at once. `importId` is local, so no sync flag changes. */
export async function publishImport(transaction, importId) {
  await transaction.run(
    'UPDATE folders SET importId = NULL WHERE importId = ?',
    [importId],
  );
  await transaction.run(
    'UPDATE documents SET importId = NULL WHERE importId = ?',
    [importId],
  );
  PUBLISHED_TOPICS.forEach(topic => transaction.topics.add(topic));
}

export async function hasUnfinishedImport(reader) {
  const row = await reader.getFirst(
    `SELECT 1 FROM documents WHERE importId IS NOT NULL
     UNION ALL SELECT 1 FROM folders WHERE importId IS NOT NULL LIMIT 1`,
  );
  return Boolean(row);
}

/**
 * Purges some documents of `importId` (null: of any import) and returns their
 * attachments. Returns null once no document is left.
 */
export async function purgeImportBatch(transaction, importId) {
  const rows = await transaction.getAll(
    `SELECT id FROM documents WHERE ${MATCHES_IMPORT} LIMIT ${DOCUMENTS_PER_PURGE}`,
    [importId],
  );
  return rows.length > 0
    ? purgeDocuments(
        transaction,
        rows.map(row => row.id),
      )
    : null;
}

export async function deleteImportFolders(transaction, importId) {
  const rows = await transaction.getAll(
    `SELECT id FROM folders WHERE ${MATCHES_IMPORT}`,
    [importId],
  );
  await deleteRecords(
    transaction,
    'folder',
    rows.map(row => row.id),
  );
}
