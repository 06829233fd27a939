import mimeTypes from 'mime/lite';
import {CACHE_DIRECTORY, DOCUMENT_DIRECTORY} from './file_system';

export function encodeBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',').at(-1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createBinaryFiles({getBlob, putBlob}) {
  return {
    readBytes: async path => new Uint8Array(await getBlob(path).arrayBuffer()),
    writeBytes: (path, bytes) => putBlob(path, new Blob([bytes])),
  };
}

export function createFiles(fileSystem) {
  const {getBlob, putBlob, isFile, isDirectory, remove} = fileSystem;
  const objectUrls = new WeakMap();
  const copyFile = async (source, target) => putBlob(target, getBlob(source));

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    copyFile,
    async moveFile(source, target) {
      await copyFile(source, target);
      await remove(source);
    },
    remove,
    exists: async path => isFile(path) || isDirectory(path),
    makeDirectory: async path => fileSystem.makeDirectory(path),
    readDirectory: async directory =>
      fileSystem.getChildPaths(directory).map(path => ({
        name: path.slice(directory.length + 1),
        path,
        isDirectory: isDirectory(path),
        sizeBytes: isFile(path) ? getBlob(path).size : 0,
      })),
    getSize: async path => getBlob(path).size,
    readText: async path => getBlob(path).text(),
    writeText: (path, text) => putBlob(path, new Blob([text])),
    readBase64: async path => encodeBase64(getBlob(path)),
    writeBase64: async (path, base64) =>
      putBlob(
        path,
        new Blob([Uint8Array.from(atob(base64), byte => byte.charCodeAt(0))]),
      ),
    getUri(path) {
      if (!isFile(path)) {
        return 'data:,';
      }
      const blob = getBlob(path);
      if (!objectUrls.has(blob)) {
        const typedBlob = blob.slice(0, blob.size, mimeTypes.getType(path));
        objectUrls.set(blob, URL.createObjectURL(typedBlob));
      }
      return objectUrls.get(blob);
    },
  };
}
