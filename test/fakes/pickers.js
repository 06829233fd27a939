import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import mimeTypes from 'mime/lite';
import {assertFileSizes} from '../../src/utils/file_size_limit';

export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

/**
 * Pickers that return what a test queued, and cancel when the queue is empty.
 * `savedFiles` lists each confirmed save as {fileName, mime, content}.
 */
export function createFakePickers({cacheDirectory}) {
  const imageQueue = [];
  const filesQueue = [];
  const saveQueue = [];
  const savedFiles = [];

  function createPickedFile({fileName, content, ...overrides}) {
    const path = `${cacheDirectory}/${randomUUID()}`;
    fs.writeFileSync(path, content);
    return {
      path,
      fileName,
      mime: mimeTypes.getType(fileName) ?? 'application/octet-stream',
      sizeBytes: fs.statSync(path).size,
      ...overrides,
    };
  }

  return {
    savedFiles,
    queueImage(image) {
      const defaults = {fileName: 'photo.png', width: 1, height: 1};
      imageQueue.push({...defaults, content: PNG_BYTES, ...image});
    },
    /** Each of `files` is {fileName, content, mime?, sizeBytes?}. */
    queueFiles(files) {
      filesQueue.push(files);
    },
    queueSaveCancel() {
      saveQueue.push(false);
    },

    async pickImage() {
      const image = imageQueue.shift();
      return image ? createPickedFile(image) : null;
    },
    async pickFiles({maxBytes} = {}) {
      const files = (filesQueue.shift() ?? []).map(createPickedFile);
      assertFileSizes(files, maxBytes);
      return files;
    },
    async saveFile({path, fileName, mime}) {
      const isSaved = saveQueue.shift() ?? true;
      if (isSaved) {
        savedFiles.push({fileName, mime, content: fs.readFileSync(path)});
      }
      return isSaved;
    },
  };
}
