import {listManualLinks} from '../../database/backup';
import {
  getDocumentTitles,
  getLinkTargetIds,
  loadDocumentBundles,
} from '../../database/document_bundles';
import {
  getAttachmentLocalPath,
  getAttachmentPath,
} from '../../utils/attachment_paths';
import {throwIfAborted} from '../../utils/cancellation';
import {indexById, splitIntoBatches} from '../../utils/collections';
import {yieldToScreen} from '../../utils/scheduling';
import {getExceededArchiveLimit, isEntryIncluded} from '../archive_extraction';
import {getReferencedAttachments} from '../exported_document';
import {planBackup} from './backup_plan';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getPagePath,
  MANIFEST_PATH,
  PROFILE_PHOTO_PATH,
  RESTORED_PATHS,
} from './layout';
import {serializeMarkdownCopy} from './markdown_copy';

const RECORDS_PER_PAGE = 500;
// The rest of the progress bar is compression, which reports nothing.
const STAGING_FRACTION = 0.85;

function createStagingWriter(files, directory) {
  const pageCounts = {folders: 0, documents: 0, links: 0};
  const createdDirectories = new Set();

  async function preparePath(path) {
    const fullPath = `${directory}/${path}`;
    const parentDirectory = fullPath.slice(0, fullPath.lastIndexOf('/'));
    if (!createdDirectories.has(parentDirectory)) {
      await files.makeDirectory(parentDirectory);
      createdDirectories.add(parentDirectory);
    }
    return fullPath;
  }

  const writeText = async (path, text) =>
    files.writeText(await preparePath(path), text);
  return {
    pageCounts,
    writeText,
    writePage: (kind, records) =>
      writeText(getPagePath(kind, pageCounts[kind]++), JSON.stringify(records)),
    /** Resolves to false when `source` does not exist. */
    async copyFile(source, path) {
      const isAvailable = await files.exists(source);
      if (isAvailable) {
        await files.copyFile(source, await preparePath(path));
      }
      return isAvailable;
    },
  };
}

// The attachment of a deleted block stays on the device for a while, for Undo only.
async function loadBackupBundles(reader, ids) {
  return (await loadDocumentBundles(reader, ids)).map(bundle => ({
    ...bundle,
    attachments: getReferencedAttachments(
      bundle.blocks,
      indexById(bundle.attachments),
    ).attachments,
  }));
}

async function stageDocuments(
  {database, services: {files}},
  staging,
  plan,
  {signal, onProgress},
) {
  const counts = {
    documentCount: 0,
    attachmentCount: 0,
    missingAttachmentCount: 0,
  };
  const {markdownPaths} = plan;
  for (const {ids} of plan.pages) {
    const bundles = await database.read(reader =>
      loadBackupBundles(reader, ids),
    );
    const titles = await database.read(reader =>
      getDocumentTitles(reader, getLinkTargetIds(bundles)),
    );
    await staging.writePage('documents', bundles);
    for (const bundle of bundles) {
      throwIfAborted(signal);
      await staging.writeText(
        markdownPaths.get(bundle.document.id),
        serializeMarkdownCopy(bundle, {titles, markdownPaths}),
      );
      for (const attachment of bundle.attachments) {
        const isCopied = await staging.copyFile(
          getAttachmentPath(files, attachment),
          getAttachmentLocalPath(attachment.id, attachment.fileName),
        );
        counts[isCopied ? 'attachmentCount' : 'missingAttachmentCount'] += 1;
      }
    }
    counts.documentCount += bundles.length;
    onProgress((STAGING_FRACTION * counts.documentCount) / markdownPaths.size);
    await yieldToScreen();
  }
  return counts;
}

async function stageManualLinks(database, staging, afterId = '') {
  const links = await database.read(reader =>
    listManualLinks(reader, {afterId, limit: RECORDS_PER_PAGE}),
  );
  if (links.length > 0) {
    await staging.writePage('links', links);
    await stageManualLinks(database, staging, links.at(-1).id);
  }
}

async function findExceededRestoreLimit(archive, path) {
  const entries = (await archive.listEntries(path)).filter(entry =>
    isEntryIncluded(entry.path, RESTORED_PATHS),
  );
  return getExceededArchiveLimit(entries);
}

/**
 * Writes the whole library into the ZIP file at `target`, by way of
 * `stagingDirectory`, one page of documents in memory at a time. Returns
 * {documentCount, attachmentCount, missingAttachmentCount, sizeBytes, exceededLimit};
 * the last is the ArchiveError reason for which a restore would refuse the file, or null.
 */
export async function writeBackup(
  environment,
  {
    profile,
    photoPath,
    fallbackName,
    stagingDirectory,
    target,
    signal,
    onProgress,
  },
) {
  const {database, services} = environment;
  const {files, archive} = services;
  const staging = createStagingWriter(files, stagingDirectory);
  const createdAt = database.getTime();
  const plan = await planBackup(database, {fallbackName, signal});

  for (const folders of splitIntoBatches(plan.folders, RECORDS_PER_PAGE)) {
    await staging.writePage('folders', folders);
  }
  const counts = await stageDocuments(environment, staging, plan, {
    signal,
    onProgress,
  });
  await stageManualLinks(database, staging);
  if (photoPath) {
    await staging.copyFile(photoPath, PROFILE_PHOTO_PATH);
  }
  const manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    pageCounts: staging.pageCounts,
    profile,
  };
  await staging.writeText(MANIFEST_PATH, JSON.stringify(manifest, null, 2));

  await archive.zip(stagingDirectory, target, {signal});
  await files.remove(stagingDirectory);
  const exceededLimit = await findExceededRestoreLimit(archive, target);
  throwIfAborted(signal);
  return {...counts, sizeBytes: await files.getSize(target), exceededLimit};
}
