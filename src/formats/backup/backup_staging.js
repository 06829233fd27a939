// Lays a backup out as one directory for each archive. A library that exceeds the
// limits of a restore takes several, its parts, and each is a valid backup.
import {throwIfAborted} from '../../utils/cancellation';
import {splitIntoBatches} from '../../utils/collections';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getPagePath,
  MANIFEST_PATH,
  PROFILE_PHOTO_PATH,
} from './layout';

export const RECORDS_PER_PAGE = 500;
// The manifest, and the entries that a ZIP library adds for data/ and attachments/.
const RESERVED_ENTRY_COUNT = 3;
const RESERVED_BYTES = 1024;

const splitInHalf = items =>
  splitIntoBatches(items, Math.ceil(items.length / 2));

/** Returns {source, path, sizeBytes} to copy `source` to `path`, or null when it does not exist. */
export async function describeFile(files, source, path) {
  return (await files.exists(source))
    ? {source, path, sizeBytes: await files.getSize(source)}
    : null;
}

// Only pages and copied files count toward `limits`, as a restore extracts nothing else.
function createPart(files, directory, {limits, signal}) {
  const pageCounts = {folders: 0, documents: 0, links: 0};
  const createdDirectories = new Set();
  let freeEntryCount = limits.maxEntries - RESERVED_ENTRY_COUNT;
  let freeBytes = limits.maxBytes - RESERVED_BYTES;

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

  /**
   * Writes `entries`, each {path, sizeBytes} with a `text` or a `source`.
   * Resolves to false, and writes none, when they exceed the limits.
   */
  async function addEntries(entries) {
    const sizeBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
    if (entries.length > freeEntryCount || sizeBytes > freeBytes) {
      return false;
    }
    freeEntryCount -= entries.length;
    freeBytes -= sizeBytes;
    for (const {path, text, source} of entries) {
      throwIfAborted(signal);
      await (source
        ? files.copyFile(source, await preparePath(path))
        : writeText(path, text));
    }
    return true;
  }

  async function addPage(kind, records, attachedFiles = []) {
    const path = getPagePath(kind, pageCounts[kind]);
    const text = JSON.stringify(records);
    const sizeBytes = new TextEncoder().encode(text).length;
    const isAdded = await addEntries([
      {path, text, sizeBytes},
      ...attachedFiles,
    ]);
    pageCounts[kind] += isAdded ? 1 : 0;
    return isAdded;
  }

  return {directory, pageCounts, writeText, addEntries, addPage};
}

/**
 * Returns the writer of the parts under `directory`. `limits` is {maxBytes,
 * maxEntries}. Every part gets `folders`, `profile` and the file at `photoPath`.
 */
export async function createStaging(
  files,
  {directory, folders, profile, photoPath, createdAt, limits, signal},
) {
  const photo =
    photoPath && (await describeFile(files, photoPath, PROFILE_PHOTO_PATH));
  const parts = [];

  function assertAdded(isAdded, description) {
    if (!isAdded) {
      throw new Error(
        `${description} exceeds maxBytes ${limits.maxBytes} or maxEntries ${limits.maxEntries}`,
      );
    }
  }

  async function startPart() {
    const part = createPart(files, `${directory}/${parts.length + 1}`, {
      limits,
      signal,
    });
    parts.push(part);
    assertAdded(await part.addEntries(photo ? [photo] : []), 'The photo');
    for (const page of splitIntoBatches(folders, RECORDS_PER_PAGE)) {
      assertAdded(await part.addPage('folders', page), 'A page of folders');
    }
  }

  // Returns the pages to try instead of `records`, for which the last part has no capacity.
  async function dividePage(records) {
    if (records.length > 1) {
      return splitInHalf(records);
    }
    const {pageCounts} = parts.at(-1);
    if (pageCounts.documents + pageCounts.links > 0) {
      await startPart();
      return [records];
    }
    // A document that exceeds a whole part repeats, each time with other attachments.
    const [bundle] = records;
    assertAdded(bundle.attachments?.length > 1, 'An indivisible record');
    return splitInHalf(bundle.attachments).map(attachments => [
      {...bundle, attachments},
    ]);
  }

  /**
   * Writes `records` as one page, or as several at the end of a part. `filesById`
   * maps an attachment id to its describeFile. Returns {part, records} for each page.
   */
  async function addRecords(kind, records, filesById = new Map()) {
    const part = parts.at(-1);
    const attachedFiles = records
      .flatMap(record => record.attachments ?? [])
      .flatMap(({id}) => filesById.get(id) ?? []);
    if (await part.addPage(kind, records, attachedFiles)) {
      return [{part, records}];
    }
    const pages = [];
    for (const page of await dividePage(records)) {
      pages.push(...(await addRecords(kind, page, filesById)));
    }
    return pages;
  }

  /** Completes the parts. Returns {directory, number, count} for each. */
  async function writeManifests() {
    const count = parts.length;
    for (const [index, {pageCounts, writeText}] of parts.entries()) {
      const manifest = {
        format: BACKUP_FORMAT,
        version: BACKUP_VERSION,
        createdAt,
        ...(count > 1 && {part: {number: index + 1, count}}),
        pageCounts,
        profile,
      };
      await writeText(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
    }
    return parts.map((part, index) => ({
      directory: part.directory,
      number: index + 1,
      count,
    }));
  }

  await startPart();
  return {addRecords, writeManifests};
}
