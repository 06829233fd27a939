// Merges the records of a backup into the library. Nothing here deletes a record.
import {indexById, splitIntoBatches} from '../utils/collections';
import {getPurgeCutoff} from '../utils/trash_retention';
import {getRecords, saveRecords, selectRecords} from './records';
import {JSON_LIST} from './sql';

// Encoding the blocks of a long document at once would delay touches.
const BLOCK_BATCH_SIZE = 1000;

const getStoredRecords = async (reader, type, records) =>
  indexById(
    await getRecords(
      reader,
      type,
      records.map(record => record.id),
    ),
  );

async function saveNewerRecords(transaction, type, records) {
  const stored = await getStoredRecords(transaction, type, records);
  await saveRecords(
    transaction,
    type,
    records.filter(
      ({id, updatedAt}) =>
        !stored.has(id) || updatedAt > stored.get(id).updatedAt,
    ),
  );
}

export const restoreFolders = (transaction, folders) =>
  saveNewerRecords(
    transaction,
    'folder',
    folders.map(folder => ({...folder, importId: null})),
  );

export const restoreManualLinks = (transaction, links) =>
  saveNewerRecords(transaction, 'link', links);

// A trashed document whose retention has run out would be purged at the next launch.
function renewExpiredTrash(document, now) {
  const isExpired =
    document.deletedAt && document.deletedAt <= getPurgeCutoff(now);
  return isExpired ? {...document, deletedAt: now} : document;
}

// Folder, tags, favorite, day and Trash carry no edit time, so the stored ones stay.
function mergeBundle(
  {document, blocks},
  {storedDocument, storedBlocks, backupCreatedAt},
) {
  // An imported date can lie in the future, but no edit is later than its backup.
  const isNewer = ({updatedAt}, stored) =>
    Math.min(updatedAt, backupCreatedAt) > stored.updatedAt;
  const isBackupNewer = isNewer(document, storedDocument);
  // A block that a newer stored document lacks was deleted by the writer.
  const newerBlocks = blocks.filter(block =>
    storedBlocks.has(block.id)
      ? isNewer(block, storedBlocks.get(block.id))
      : isBackupNewer,
  );
  if (!isBackupNewer && newerBlocks.length === 0) {
    return {outcome: 'keptCount', blocks: []};
  }
  return {
    outcome: 'updatedCount',
    document: {
      ...storedDocument,
      ...(isBackupNewer && {
        title: document.title,
        updatedAt: document.updatedAt,
      }),
      version: storedDocument.version + 1,
    },
    blocks: newerBlocks,
  };
}

// Nothing would ever delete the row of an attachment that no block references.
function filterReferencedAttachments(bundles, blocks) {
  const referencedIds = new Set(
    blocks.map(block => block.content.attachmentId),
  );
  return bundles
    .flatMap(bundle => bundle.attachments)
    .filter(({id}) => referencedIds.has(id));
}

async function retargetLinks(transaction, replacementIds, restoredIds) {
  const purgedIds = [...replacementIds.keys()].filter(id =>
    restoredIds.has(replacementIds.get(id)),
  );
  const blocks = await selectRecords(
    transaction,
    'block',
    `WHERE type = 'docLink' AND content ->> 'targetId' IN ${JSON_LIST}`,
    [JSON.stringify(purgedIds)],
  );
  await saveRecords(
    transaction,
    'block',
    blocks.map(block => ({
      ...block,
      content: {
        ...block.content,
        targetId: replacementIds.get(block.content.targetId),
      },
    })),
  );
}

/**
 * Merges remapped bundles, outside the free limit. Returns `counts`, the number
 * of documents by outcome ({addedCount, updatedCount, keptCount}), and
 * `replacements`, a {before, after} for each stored block that it overwrote.
 */
export async function restoreBundles(
  transaction,
  bundles,
  {replacementIds, backupCreatedAt},
) {
  const storedDocuments = await getStoredRecords(
    transaction,
    'document',
    bundles.map(bundle => bundle.document),
  );
  const storedBlocks = await getStoredRecords(
    transaction,
    'block',
    bundles.flatMap(bundle =>
      storedDocuments.has(bundle.document.id) ? bundle.blocks : [],
    ),
  );
  const merges = bundles.map(bundle => {
    const {document} = bundle;
    return storedDocuments.has(document.id)
      ? mergeBundle(bundle, {
          storedDocument: storedDocuments.get(document.id),
          storedBlocks,
          backupCreatedAt,
        })
      : {
          outcome: 'addedCount',
          document: renewExpiredTrash(document, transaction.now),
          blocks: bundle.blocks,
        };
  });
  const blocks = merges.flatMap(merge => merge.blocks);
  const attachments = filterReferencedAttachments(bundles, [
    ...storedBlocks.values(),
    ...blocks,
  ]);

  await saveRecords(
    transaction,
    'document',
    merges.flatMap(merge => merge.document ?? []),
  );
  for (const batch of splitIntoBatches(blocks, BLOCK_BATCH_SIZE)) {
    await saveRecords(transaction, 'block', batch);
  }
  await saveNewerRecords(transaction, 'attachment', attachments);
  await saveNewerRecords(
    transaction,
    'link',
    bundles.flatMap(bundle => bundle.links),
  );
  await retargetLinks(
    transaction,
    replacementIds,
    new Set(bundles.map(bundle => bundle.document.id)),
  );

  const counts = {addedCount: 0, updatedCount: 0, keptCount: 0};
  merges.forEach(({outcome}) => (counts[outcome] += 1));
  const replacements = blocks
    .filter(block => storedBlocks.has(block.id))
    .map(block => ({before: storedBlocks.get(block.id), after: block}));
  return {counts, replacements};
}
