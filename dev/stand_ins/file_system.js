import {openBlobStore} from './blob_store';

export const DOCUMENT_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));
const isPersistent = path => path.startsWith(`${DOCUMENT_DIRECTORY}/`);

function getExisting(map, path) {
  if (!map.has(path)) {
    throw new Error(`ENOENT: no such file or directory, ${path}`);
  }
  return map.get(path);
}

/** A directory tree of blobs. The document directory survives a reload; the cache does not. */
export async function openFileSystem() {
  const blobStore = await openBlobStore();
  const blobs = new Map();
  const childPaths = new Map([['', new Set()]]);

  function makeDirectory(path) {
    if (!childPaths.has(path)) {
      makeDirectory(getParentPath(path));
      childPaths.get(getParentPath(path)).add(path);
      childPaths.set(path, new Set());
    }
  }

  function addBlob(path, blob) {
    getExisting(childPaths, getParentPath(path)).add(path);
    blobs.set(path, blob);
  }

  async function remove(path) {
    await Promise.all([...(childPaths.get(path) ?? [])].map(remove));
    childPaths.delete(path);
    childPaths.get(getParentPath(path))?.delete(path);
    if (blobs.delete(path) && isPersistent(path)) {
      await blobStore.remove(path);
    }
  }

  makeDirectory(DOCUMENT_DIRECTORY);
  makeDirectory(CACHE_DIRECTORY);
  for (const {path, blob} of await blobStore.getAll()) {
    makeDirectory(getParentPath(path));
    addBlob(path, blob);
  }

  return {
    makeDirectory,
    remove,
    isFile: path => blobs.has(path),
    isDirectory: path => childPaths.has(path),
    getChildPaths: path => [...getExisting(childPaths, path)],
    getBlob: path => getExisting(blobs, path),
    async putBlob(path, blob) {
      addBlob(path, blob);
      if (isPersistent(path)) {
        await blobStore.put(path, blob);
      }
    },
  };
}
