import {listContents, unzip, zip} from 'react-native-zip-archive';
import {files} from './files';

/** Each call rejects with the library's `code`, such as ERR_CORRUPT_ARCHIVE. */
export const archive = {
  /** Puts the contents of `directory` at the root of a new archive. */
  async zip(directory, target, {signal} = {}) {
    // Android adds to an existing archive.
    await files.remove(target);
    await zip(directory, target, {signal});
  },

  /** `includedPaths` limits extraction to those files and directories. */
  unzip: (source, directory, {signal, includedPaths} = {}) =>
    unzip(source, directory, {signal, entries: includedPaths}),

  listEntries: async source =>
    (await listContents(source)).map(({path, size, isEncrypted}) => ({
      path,
      sizeBytes: size,
      isEncrypted,
    })),
};
