// Merges the records of a backup into the library. Nothing here deletes a record.
import {getAttachmentLocalPath} from '../utils/attachment_paths';
import {indexById} from '../utils/collections';
import {TRASH_RETENTION_DAYS} from '../utils/limits';
import {getLinkId} from './links';
import {getRecords, saveRecords, selectRecords} from './records';
import {deriveChildId} from './restored_ids';
import {JSON_LIST} from './sql';

const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * 24 * 60 * 60 * 1000;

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

/** Returns `bundle` with the ids and file paths that it has on this device. */
export function remapBundle(
  {document, blocks, attachments, links},
  replacementIds,
) {
  const documentId = replacementIds.get(document.id) ?? document.id;
  const mapChildId = id =>
    documentId === document.id ? id : deriveChildId(documentId, id);
  const mapContent = ({attachmentId, targetId, ...content}) => ({
    ...content,
    ...(attachmentId && {attachmentId: mapChildId(attachmentId)}),
    ...(targetId && {targetId: replacementIds.get(targetId) ?? targetId}),
    ...(content.conflictOf && {
      conflictOf:
        content.conflictOf === document.id
          ? documentId
          : mapChildId(content.conflictOf),
    }),
  });
  return {
    document: {...document, id: documentId, importId: null},
    blocks: blocks.map(block => ({
      ...block,
      id: mapChildId(block.id),
      documentId,
      content: mapContent(block.content),
    })),
    attachments: attachments.map(attachment => {
      const id = mapChildId(attachment.id);
      return {
        ...attachment,
        id,
        documentId,
        localPath: getAttachmentLocalPath(id, attachment.fileName),
      };
    }),
    links: links.map(link => ({
      ...link,
      id: getLinkId({documentId, url: link.url}),
      documentId,
    })),
  };
}

// A trashed document whose retention has run out would be purged at the next launch.
function renewExpiredTrash(document, now) {
  const isExpired =
    document.deletedAt && document.deletedAt + TRASH_RETENTION_MS <= now;
  return isExpired ? {...document, deletedAt: now} : document;
}

// Folder, tags, favorite, day and Trash carry no edit time, so the stored ones stay.
function mergeBundle({document, blocks}, storedDocument, storedBlocks) {
  const isBackupNewer = document.updatedAt > storedDocument.updatedAt;
  // A block that a newer stored document lacks was deleted by the writer.
  const newerBlocks = blocks.filter(({id, updatedAt}) =>
    storedBlocks.has(id)
      ? updatedAt > storedBlocks.get(id).updatedAt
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
 * Merges remapped bundles, outside the free limit. Returns the number of
 * documents by outcome: {addedCount, updatedCount, keptCount}.
 */
export async function restoreBundles(transaction, bundles, replacementIds) {
  const storedDocuments = await getStoredRecords(
    transaction,
    'document',
    bundles.map(bundle => bundle.document),
  );
  const storedBlocks = await getStoredRecords(
    transaction,
    'block',
    bundles.flatMap(({document, blocks}) =>
      storedDocuments.has(document.id) ? blocks : [],
    ),
  );
  const merges = bundles.map(bundle => {
    const {document, blocks} = bundle;
    return storedDocuments.has(document.id)
      ? mergeBundle(bundle, storedDocuments.get(document.id), storedBlocks)
      : {
          outcome: 'addedCount',
          document: renewExpiredTrash(document, transaction.now),
          blocks,
        };
  });
  const attachments = bundles.flatMap((bundle, index) =>
    merges[index].document ? bundle.attachments : [],
  );

  await saveRecords(
    transaction,
    'document',
    merges.flatMap(merge => merge.document ?? []),
  );
  await saveRecords(
    transaction,
    'block',
    merges.flatMap(merge => merge.blocks),
  );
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
  return counts;
}
