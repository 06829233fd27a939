import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {isEntryIncluded} from '../../src/formats/archive_extraction';
import {throwIfAborted} from '../../src/utils/cancellation';

function createZipError(code, message) {
  return Object.assign(new Error(message), {code});
}

function inflateArchive(bytes, options) {
  try {
    return unzipSync(bytes, options);
  } catch (error) {
    throw createZipError('ERR_CORRUPT_ARCHIVE', error.message);
  }
}

// macOS writes UTF-8 names without the flag for it, and fflate then reads them as Latin-1.
function decodeEntryName(name) {
  const bytes = strToU8(name, true);
  const decodedName = strFromU8(bytes);
  const isLatin1 = strFromU8(bytes, true) === name;
  return isLatin1 && !decodedName.includes('\ufffd') ? decodedName : name;
}

function isUnsafePath(entryPath) {
  return entryPath.startsWith('/') || entryPath.split('/').includes('..');
}

/** ZIP files on fflate, with the error codes of react-native-zip-archive. Jest uses it too. */
export function createArchive(files, {readBytes, writeBytes}) {
  async function collectEntries(directory, prefix, entries) {
    for (const entry of await files.readDirectory(directory)) {
      if (entry.isDirectory) {
        await collectEntries(entry.path, `${prefix}${entry.name}/`, entries);
      } else {
        entries[prefix + entry.name] = await readBytes(entry.path);
      }
    }
    return entries;
  }

  return {
    async zip(directory, target, {signal} = {}) {
      const entries = await collectEntries(directory, '', {});
      throwIfAborted(signal);
      await writeBytes(target, zipSync(entries));
    },

    async unzip(source, directory, {signal, includedPaths} = {}) {
      const entries = inflateArchive(await readBytes(source), {
        filter: ({name}) => isEntryIncluded(name, includedPaths),
      });
      if (includedPaths && Object.keys(entries).length === 0) {
        throw createZipError('ERR_INVALID_ARGS', 'No entry is included');
      }
      await files.makeDirectory(directory);
      for (const [entryPath, bytes] of Object.entries(entries)) {
        throwIfAborted(signal);
        if (isUnsafePath(entryPath)) {
          throw createZipError('ERR_UNSAFE_PATH', `Unsafe path ${entryPath}`);
        }
        const path = `${directory}/${decodeEntryName(entryPath)}`;
        await files.makeDirectory(path.slice(0, path.lastIndexOf('/')));
        if (!path.endsWith('/')) {
          await writeBytes(path, bytes);
        }
      }
    },

    async listEntries(source) {
      const entries = [];
      inflateArchive(await readBytes(source), {
        filter({name, originalSize}) {
          entries.push({path: decodeEntryName(name), sizeBytes: originalSize});
          return false;
        },
      });
      return entries;
    },
  };
}
