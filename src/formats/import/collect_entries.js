// An entry is one file: {path, sizeBytes, filePath, readText()}. A collection is
// the entries of one archive, or of all the other picked files together.
import {getFileExtension} from '../../utils/attachment_paths';
import {throwIfAborted} from '../../utils/cancellation';
import {
  ArchiveError,
  extractArchive,
  getExceededArchiveLimit,
} from '../archive_extraction';
import {MANIFEST_PATH} from '../backup/layout';
import {isDocumentPath} from '../markdown/references';
import {ImportError} from './import_error';
import {
  getDirectoryPrefix,
  getFileName,
  isSystemPath,
  normalizePath,
  removeExtension,
} from './paths';

const ARCHIVE_EXTENSIONS = new Set(['zip', 'bear2bk', 'textpack']);
const MAX_ARCHIVE_DEPTH = 3;

const isArchivePath = path => ARCHIVE_EXTENSIONS.has(getFileExtension(path));

const createEntry = (files, path, file) => ({
  path: normalizePath(path),
  sizeBytes: file.sizeBytes,
  filePath: file.path,
  readText: () => files.readText(file.path),
});

/** A system directory, such as `.obsidian/`, yields one entry and is not read. */
async function listEntries({files, signal}, rootDirectory, rootPrefix) {
  const entries = [];
  const directories = [{directory: rootDirectory, prefix: rootPrefix}];
  while (directories.length > 0) {
    throwIfAborted(signal);
    const {directory, prefix} = directories.pop();
    for (const file of await files.readDirectory(directory)) {
      const path = prefix + file.name + (file.isDirectory ? '/' : '');
      if (file.isDirectory && !isSystemPath(path)) {
        directories.push({directory: file.path, prefix: path});
      } else {
        entries.push(createEntry(files, path, file));
      }
    }
  }
  return entries;
}

/** The limits hold for all archives of one import together. */
async function reserveCapacity(job, filePath) {
  // extractArchive reports an archive that cannot be listed.
  const entries = await job.archive.listEntries(filePath).catch(() => []);
  if (entries.some(entry => entry.path === MANIFEST_PATH)) {
    throw new ArchiveError('backup', MANIFEST_PATH);
  }
  job.archiveEntries = job.archiveEntries.concat(entries);
  const reason = getExceededArchiveLimit(job.archiveEntries);
  if (reason) {
    throw new ArchiveError(reason, `${job.archiveEntries.length} entries`);
  }
}

/** Beside documents, a ZIP file is an attachment. Notion's export holds only ZIPs. */
function findNestedArchives(entries) {
  const userEntries = entries.filter(({path}) => !isSystemPath(path));
  const hasDocuments = userEntries.some(({path}) => isDocumentPath(path));
  return userEntries.filter(
    ({path}) =>
      isArchivePath(path) &&
      (!hasDocuments || getFileExtension(path) === 'textpack'),
  );
}

function getNestedPrefix(path) {
  return getFileExtension(path) === 'textpack'
    ? `${path}/`
    : getDirectoryPrefix(path);
}

async function unpackArchive(job, filePath, prefix, depth) {
  const {archive, files, signal} = job;
  await reserveCapacity(job, filePath);
  job.archiveCount += 1;
  const directory = `${job.directory}/archive_${job.archiveCount}`;
  await files.makeDirectory(directory);
  await extractArchive(archive, filePath, directory, {signal});
  await files.remove(filePath);
  const outerEntries = await listEntries(job, directory, prefix);
  const nestedArchives = new Set(
    depth < MAX_ARCHIVE_DEPTH ? findNestedArchives(outerEntries) : [],
  );
  const entryLists = [outerEntries.filter(entry => !nestedArchives.has(entry))];
  for (const {path, filePath: nestedPath} of nestedArchives) {
    entryLists.push(
      await unpackArchive(job, nestedPath, getNestedPrefix(path), depth + 1),
    );
  }
  return entryLists.flat();
}

/** Our own export is named after its document, which is always `document.md`. */
function nameExportedDocument(entry, archiveName) {
  return entry.path === 'document.md'
    ? {...entry, displayName: removeExtension(normalizePath(archiveName))}
    : entry;
}

async function collectArchive(job, {path, fileName}) {
  try {
    const entries = await unpackArchive(
      job,
      path,
      getNestedPrefix(getFileName(fileName)),
      1,
    );
    return entries.map(entry => nameExportedDocument(entry, fileName));
  } catch (error) {
    throwIfAborted(job.signal);
    throw error instanceof ArchiveError
      ? new ImportError(error.reason, fileName)
      : error;
  }
}

/** Unpacks and moves `pickedFiles` into `directory`, and returns their collections. */
export async function collectEntries(
  {archive, files},
  pickedFiles,
  {directory, signal},
) {
  const job = {
    archive,
    files,
    directory,
    signal,
    archiveCount: 0,
    archiveEntries: [],
  };
  const collections = [];
  const looseEntries = [];
  await files.makeDirectory(directory);
  for (const [index, file] of pickedFiles.entries()) {
    throwIfAborted(signal);
    if (isArchivePath(file.fileName)) {
      collections.push(await collectArchive(job, file));
    } else {
      const path = `${directory}/file_${index}`;
      await files.moveFile(file.path, path);
      looseEntries.push(
        createEntry(files, file.fileName.replace(/[/\\]/g, '-'), {
          ...file,
          path,
        }),
      );
    }
  }
  return looseEntries.length > 0 ? [...collections, looseEntries] : collections;
}
