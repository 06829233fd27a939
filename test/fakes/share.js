import fs from 'node:fs';

/** `sharedFiles` lists each shared file as {path, mime, content}. */
export function createFakeShare() {
  const resultQueue = [];
  const sharedFiles = [];
  return {
    sharedFiles,
    queueCancel() {
      resultQueue.push(false);
    },
    async shareFile({path, mime}) {
      const isShared = resultQueue.shift() ?? true;
      if (isShared) {
        sharedFiles.push({path, mime, content: fs.readFileSync(path)});
      }
      return isShared;
    },
  };
}
