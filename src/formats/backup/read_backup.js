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

/** `reason` is notBackup, newerVersion, damaged or otherBackup. */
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

const rethrowWithFileName = fileName => error => {
  throw Object.assign(error, {fileName});
};

// Every part holds the same folders. Returns {kind, part, pageCount} in restore order.
const listPageGroups = parts =>
  PAGE_KINDS.flatMap(kind =>
    (kind === 'folders' ? parts.slice(0, 1) : parts).map(part => ({
      kind,
      part,
      pageCount: part.manifest.pageCounts[kind],
    })),
  );

async function readPage(files, part, kind, index) {
  const path = getPagePath(kind, index);
  const page = await readJson(files, `${part.directory}/${path}`);
  if (!Array.isArray(page)) {
    throw new BackupError('damaged', `${path} is not an array`);
  }
  return removeInvalidRecords(kind, page);
}

/**
 * Awaits `handlePage({kind, part, records, invalidCount, repeatedCount})` for each
 * page of the extracted `parts`, in restore order. `records` holds the valid records
 * only. `repeatedCount` is 1 when the page continues the last document of the previous one.
 */
export async function visitPages(
  files,
  parts,
  handlePage,
  {signal, onProgress},
) {
  const groups = listPageGroups(parts);
  const totalCount = groups.reduce((sum, group) => sum + group.pageCount, 0);
  let visitedCount = 0;
  let lastDocumentId = null;
  for (const {kind, part, pageCount} of groups) {
    for (let index = 0; index < pageCount; index++) {
      throwIfAborted(signal);
      const {records, invalidCount} = await readPage(
        files,
        part,
        kind,
        index,
      ).catch(rethrowWithFileName(part.fileName));
      const repeatedCount = records[0]?.document?.id === lastDocumentId ? 1 : 0;
      lastDocumentId = records.at(-1)?.document?.id ?? null;
      await handlePage({kind, part, records, invalidCount, repeatedCount});
      onProgress(++visitedCount / totalCount);
      await yieldToScreen();
    }
  }
}

// Returns the parts in order. Of two copies of a part, one is kept.
async function extractParts(
  {files, archive},
  {sources, directory, limits, signal},
) {
  const partsByNumber = new Map();
  let createdAt;

  async function extractPart({path, fileName}, partDirectory) {
    await extractArchive(archive, path, partDirectory, {
      limits,
      signal,
      includedPaths: RESTORED_PATHS,
    });
    await files.remove(path);
    const manifest = await readManifest(files, partDirectory);
    createdAt ??= manifest.createdAt;
    if (manifest.createdAt !== createdAt) {
      throw new BackupError(
        'otherBackup',
        `createdAt ${manifest.createdAt} differs from ${createdAt}`,
      );
    }
    const {number, count} = manifest.part ?? {number: 1, count: 1};
    partsByNumber.set(number, {
      directory: partDirectory,
      fileName,
      manifest,
      number,
      count,
    });
  }

  for (const [index, source] of sources.entries()) {
    await extractPart(source, `${directory}/${index}`).catch(
      rethrowWithFileName(source.fileName),
    );
  }
  return [...partsByNumber.values()].sort(
    (first, second) => first.number - second.number,
  );
}

/**
 * Extracts `sources`, the {path, fileName} of any parts of one backup, under
 * `directory`, and removes each once it is extracted. It reads every page, so
 * that a damaged file is refused, by an error with its `fileName`, before anything
 * is written. Returns {parts, contents}, where `contents` counts what they hold.
 */
export async function openBackup(services, options) {
  const parts = await extractParts(services, options);
  const contents = {
    documentCount: 0,
    trashedCount: 0,
    attachmentCount: 0,
    folderCount: 0,
    linkCount: 0,
    invalidCount: 0,
  };

  function countPage({kind, records, invalidCount, repeatedCount}) {
    contents.invalidCount += invalidCount;
    if (kind !== 'documents') {
      contents[kind === 'folders' ? 'folderCount' : 'linkCount'] +=
        records.length;
      return;
    }
    for (const {document} of records.slice(repeatedCount)) {
      contents[document.deletedAt ? 'trashedCount' : 'documentCount'] += 1;
    }
    for (const {attachments} of records) {
      contents.attachmentCount += attachments.length;
    }
  }

  await visitPages(services.files, parts, countPage, options);
  return {parts, contents};
}
