import {throwIfAborted} from '../../utils/cancellation';
import {yieldToScreen} from '../../utils/scheduling';
import {extractArchive} from '../archive_extraction';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getPagePath,
  MANIFEST_PATH,
  PAGE_KINDS,
  RESTORED_PATHS,
} from './layout';
import {
  BUNDLE_CHILD_CHECKS,
  isManifest,
  PAGE_RECORD_CHECKS,
} from './record_shapes';

/** `reason` is notBackup, newerVersion or damaged. */
class BackupError extends Error {
  constructor(reason, detail) {
    super(`Backup refused (${reason}): ${detail}`);
    this.name = 'BackupError';
    this.reason = reason;
  }
}

async function readJson(files, path) {
  if (!(await files.exists(path))) {
    throw new BackupError('damaged', `${path} is missing`);
  }
  const text = await files.readText(path);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError('damaged', `${path}: ${error.message}`);
  }
}

async function readManifest(files, directory) {
  const path = `${directory}/${MANIFEST_PATH}`;
  const manifest = (await files.exists(path))
    ? await readJson(files, path)
    : null;
  if (manifest?.format !== BACKUP_FORMAT) {
    throw new BackupError(
      'notBackup',
      `no ${MANIFEST_PATH} of format ${BACKUP_FORMAT}`,
    );
  }
  if (manifest.version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version ${manifest.version} exceeds ${BACKUP_VERSION}`,
    );
  }
  if (!isManifest(manifest)) {
    throw new BackupError('damaged', `${MANIFEST_PATH} has an invalid field`);
  }
  return manifest;
}

// An invalid block is dropped alone, so that the rest of its document returns.
function removeInvalidRecords(kind, page) {
  let invalidCount = 0;
  function filterValid(items, isValid) {
    const validItems = items.filter(isValid);
    invalidCount += items.length - validItems.length;
    return validItems;
  }

  const records = filterValid(page, PAGE_RECORD_CHECKS[kind]);
  for (const bundle of kind === 'documents' ? records : []) {
    for (const [name, isValid] of Object.entries(BUNDLE_CHILD_CHECKS)) {
      bundle[name] = filterValid(bundle[name], isValid);
    }
  }
  return {records, invalidCount};
}

/**
 * Awaits `handlePage({kind, records, invalidCount})` for each page of an
 * extracted backup, in restore order. `records` holds the valid records only.
 */
export async function visitPages(
  files,
  {directory, manifest},
  handlePage,
  {signal, onProgress},
) {
  const pageCount = PAGE_KINDS.reduce(
    (sum, kind) => sum + manifest.pageCounts[kind],
    0,
  );
  let visitedCount = 0;
  for (const kind of PAGE_KINDS) {
    for (let index = 0; index < manifest.pageCounts[kind]; index++) {
      throwIfAborted(signal);
      const page = await readJson(
        files,
        `${directory}/${getPagePath(kind, index)}`,
      );
      if (!Array.isArray(page)) {
        throw new BackupError(
          'damaged',
          `${getPagePath(kind, index)} is not an array`,
        );
      }
      await handlePage({kind, ...removeInvalidRecords(kind, page)});
      onProgress(++visitedCount / pageCount);
      await yieldToScreen();
    }
  }
}

/**
 * Extracts the backup at `source` into `directory` and reads every page, so
 * that a damaged file is refused before anything is written. Returns
 * {directory, manifest, contents}, where `contents` counts what it holds.
 */
export async function openBackup(
  {files, archive},
  {source, directory, signal, onProgress},
) {
  await extractArchive(archive, source, directory, {
    signal,
    includedPaths: RESTORED_PATHS,
  });
  const manifest = await readManifest(files, directory);
  const contents = {
    documentCount: 0,
    trashedCount: 0,
    attachmentCount: 0,
    folderCount: 0,
    linkCount: 0,
    invalidCount: 0,
  };

  function countPage({kind, records, invalidCount}) {
    contents.invalidCount += invalidCount;
    if (kind !== 'documents') {
      contents[kind === 'folders' ? 'folderCount' : 'linkCount'] +=
        records.length;
      return;
    }
    for (const {document, attachments} of records) {
      contents[document.deletedAt ? 'trashedCount' : 'documentCount'] += 1;
      contents.attachmentCount += attachments.length;
    }
  }

  await visitPages(files, {directory, manifest}, countPage, {
    signal,
    onProgress,
  });
  return {directory, manifest, contents};
}
