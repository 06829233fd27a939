import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {getFileUri} from './file_uris';

// unlink rejects on a missing path.
async function remove(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

// iOS refuses to copy or move onto an existing file.
const replaceTarget = transfer => async (source, target) => {
  await remove(target);
  await transfer(source, target);
};

/** Paths are absolute and not percent-encoded. No write creates its parent directory. */
export const files = {
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  copyFile: replaceTarget(copyFile),
  moveFile: replaceTarget(moveFile),
  remove,
  exists,
  makeDirectory: path => mkdir(path),
  readDirectory: async directory =>
    (await readDir(directory)).map(entry => ({
      name: entry.name,
      path: `${directory}/${entry.name}`,
      isDirectory: entry.isDirectory(),
      sizeBytes: entry.size,
    })),
  getSize: async path => (await stat(path)).size,
  readText: path => readFile(path, 'utf8'),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  readBase64: path => readFile(path, 'base64'),
  writeBase64: (path, base64) => writeFile(path, base64, 'base64'),
  getUri: getFileUri,
};
