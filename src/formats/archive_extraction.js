import {splitIntoBatches} from '../utils/collections';
import {MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ENTRIES} from '../utils/limits';
import {yieldToScreen} from '../utils/scheduling';

export const ARCHIVE_LIMITS = {
  maxBytes: MAX_ARCHIVE_BYTES,
  maxEntries: MAX_ARCHIVE_ENTRIES,
};

const ENTRY_BATCH_SIZE = 5000;
const REASONS_BY_CODE = {
  ERR_CORRUPT_ARCHIVE: 'corrupt',
  ERR_UNSAFE_PATH: 'unsafePath',
  ERR_WRONG_PASSWORD: 'encrypted',
};
// An absolute path, a drive letter or a ".." segment, with either separator.
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:[/\\]|(^|[/\\])\.\.([/\\]|$)/i;

/** `reason` is corrupt, unsafePath, encrypted, tooLarge or tooManyEntries. */
export class ArchiveError extends Error {
  constructor(reason, detail) {
    super(`Archive refused (${reason}): ${detail}`);
    this.name = 'ArchiveError';
    this.reason = reason;
  }
}

function rethrowAsArchiveError(error) {
  const reason = REASONS_BY_CODE[error.code];
  throw reason ? new ArchiveError(reason, error.message) : error;
}

/** Tells whether `entryPath` is one of `includedPaths` or inside one. No list includes all. */
export const isEntryIncluded = (entryPath, includedPaths) =>
  includedPaths?.some(path => `${entryPath}/`.startsWith(`${path}/`)) ?? true;

/** Returns the ArchiveError reason for which `entries` exceed a limit, or null. */
export function getExceededArchiveLimit(entries, limits = ARCHIVE_LIMITS) {
  if (entries.length > limits.maxEntries) {
    return 'tooManyEntries';
  }
  const sizeBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
  return sizeBytes > limits.maxBytes ? 'tooLarge' : null;
}

// Returns the included entries. An unsafe path is refused even where it is not included.
function selectEntries(entries, includedPaths) {
  const unsafeEntry = entries.find(({path}) => UNSAFE_PATH_PATTERN.test(path));
  if (unsafeEntry) {
    throw new ArchiveError('unsafePath', unsafeEntry.path);
  }
  const includedEntries = entries.filter(({path}) =>
    isEntryIncluded(path, includedPaths),
  );
  const encryptedEntry = includedEntries.find(entry => entry.isEncrypted);
  if (encryptedEntry) {
    throw new ArchiveError('encrypted', encryptedEntry.path);
  }
  return includedEntries;
}

/**
 * Checks the entry list of the ZIP file at `source`, then extracts it into
 * `directory`. With `includedPaths`, only those are extracted and counted.
 */
export async function extractArchive(
  archive,
  source,
  directory,
  {signal, includedPaths, limits} = {},
) {
  // The code varies: iOS reports a file that is no ZIP archive as ERR_FILE_NOT_FOUND.
  const entries = await archive.listEntries(source).catch(error => {
    throw new ArchiveError('corrupt', error.message);
  });
  const includedEntries = [];
  for (const batch of splitIntoBatches(entries, ENTRY_BATCH_SIZE)) {
    includedEntries.push(...selectEntries(batch, includedPaths));
    await yieldToScreen();
  }
  const reason = getExceededArchiveLimit(includedEntries, limits);
  if (reason) {
    throw new ArchiveError(reason, `${includedEntries.length} entries`);
  }
  // The library rejects a selection that matches no entry.
  if (!includedPaths || includedEntries.length > 0) {
    await archive
      .unzip(source, directory, {signal, includedPaths})
      .catch(rethrowAsArchiveError);
  }
}
