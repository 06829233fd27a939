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
import {indexById} from '../../utils/collections';
import {yieldToScreen} from '../../utils/scheduling';
import {ARCHIVE_LIMITS} from '../archive_extraction';
import {getReferencedAttachments} from '../exported_document';
import {planBackup} from './backup_plan';
import {createStaging, describeFile, RECORDS_PER_PAGE} from './backup_staging';
import {serializeMarkdownCopy} from './markdown_copy';

// The rest of the progress bar is compression, which reports only whole parts.
const STAGING_FRACTION = 0.85;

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

async function describeAttachmentFiles(files, bundles) {
  const filesById = new Map();
  for (const attachment of bundles.flatMap(bundle => bundle.attachments)) {
    const {id, fileName} = attachment;
    filesById.set(
      id,
      await describeFile(
        files,
        getAttachmentPath(files, attachment),
        getAttachmentLocalPath(id, fileName),
      ),
    );
  }
  return filesById;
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
    const filesById = await describeAttachmentFiles(files, bundles);
    const pages = await staging.addRecords('documents', bundles, filesById);
    const bundlesById = new Map(
      bundles.map(bundle => [bundle.document.id, bundle]),
    );
    for (const {part, records} of pages) {
      for (const {document} of records) {
        throwIfAborted(signal);
        await part.writeText(
          markdownPaths.get(document.id),
          serializeMarkdownCopy(bundlesById.get(document.id), {
            titles,
            markdownPaths,
          }),
        );
      }
    }
    for (const file of filesById.values()) {
      counts[file ? 'attachmentCount' : 'missingAttachmentCount'] += 1;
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
    await staging.addRecords('links', links);
    await stageManualLinks(database, staging, links.at(-1).id);
  }
}

/**
 * Writes the whole library under `directory`, one page of documents in memory at
 * a time. Returns {parts, documentCount, attachmentCount, missingAttachmentCount}.
 * Each part, {directory, number, count}, is within `limits` and goes to compressPart.
 */
export async function stageBackup(
  environment,
  {
    directory,
    profile,
    photoPath,
    fallbackName,
    limits = ARCHIVE_LIMITS,
    signal,
    onProgress,
  },
) {
  const {database, services} = environment;
  const createdAt = database.getTime();
  const plan = await planBackup(database, {fallbackName, signal});
  const staging = await createStaging(services.files, {
    directory,
    profile,
    photoPath,
    folders: plan.folders,
    createdAt,
    limits,
    signal,
  });
  const counts = await stageDocuments(environment, staging, plan, {
    signal,
    onProgress,
  });
  await stageManualLinks(database, staging);
  return {...counts, parts: await staging.writeManifests()};
}

/** Replaces the directory of `part` with the ZIP file `target`, and returns its size in bytes. */
export async function compressPart(
  {files, archive},
  part,
  {target, signal, onProgress},
) {
  await archive.zip(part.directory, target, {signal});
  await files.remove(part.directory);
  throwIfAborted(signal);
  onProgress(
    STAGING_FRACTION + ((1 - STAGING_FRACTION) * part.number) / part.count,
  );
  return files.getSize(target);
}
