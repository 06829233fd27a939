// Paths inside an import: relative, separated by "/", and in NFC.
import {getFileExtension} from '../../utils/attachment_paths';

/** The absolute directory into which picked files are unpacked. */
export const getImportDirectory = files => `${files.cacheDirectory}/import`;

export const normalizePath = path =>
  path.replaceAll('\\', '/').normalize('NFC');

export const getFileName = path => path.slice(path.lastIndexOf('/') + 1);

/** Returns '' for a path at the root, and otherwise ends in "/". */
export const getDirectoryPrefix = path =>
  path.slice(0, path.lastIndexOf('/') + 1);

export function removeExtension(path) {
  const extension = getFileExtension(path);
  return extension ? path.slice(0, -extension.length - 1) : path;
}

/** Resolves "." and ".." segments. Returns null for a path that leaves the root. */
export function resolvePath(directoryPrefix, relativePath) {
  const path =
    relativePath[0] === '/' ? relativePath : directoryPrefix + relativePath;
  const segments = [];
  for (const segment of path.split('/')) {
    if (segment === '..' && segments.pop() === undefined) {
      return null;
    }
    if (segment !== '..' && segment !== '.' && segment !== '') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

/** Tells whether a path is in or of something that a file manager or app added. */
export const isSystemPath = path =>
  /(?:^|\/)(?:\.[^/]*\/|\.[^/.]*$|\._|__MACOSX\/|Thumbs\.db$|desktop\.ini$)/i.test(
    path,
  );
