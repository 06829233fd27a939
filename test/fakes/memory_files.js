const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

/** The part of the files service that sync uses, in memory. Text is stored as base64 of its URI encoding. */
export function createMemoryFiles() {
  const contents = new Map();
  const directories = new Set();

  async function readBase64(path) {
    if (!contents.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return contents.get(path);
  }

  async function writeBase64(path, base64) {
    if (!directories.has(getParentPath(path))) {
      throw new Error(`ENOENT: parent directory of ${path}`);
    }
    contents.set(path, base64);
  }

  return {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    readBase64,
    writeBase64,
    readText: async path => decodeURIComponent(atob(await readBase64(path))),
    writeText: (path, text) =>
      writeBase64(path, btoa(encodeURIComponent(text))),
    exists: async path => contents.has(path) || directories.has(path),
    makeDirectory: async path => {
      directories.add(path);
    },
    async moveFile(source, target) {
      await writeBase64(target, await readBase64(source));
      contents.delete(source);
    },
    async remove(path) {
      directories.delete(path);
      [...contents.keys()]
        .filter(key => key === path || key.startsWith(`${path}/`))
        .forEach(key => contents.delete(key));
    },
    listPaths: () => [...contents.keys()],
  };
}
