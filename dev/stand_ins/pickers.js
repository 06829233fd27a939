import {assertFileSizes} from '../../src/utils/file_size_limit';
import {deliverFile} from './downloads';
import {CACHE_DIRECTORY} from './file_system';

function openFileChooser(attributes) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', ...attributes});
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function downscaleImage(file, maxDimension) {
  const bitmap = await createImageBitmap(file);
  const scale = maxDimension / Math.max(bitmap.width, bitmap.height);
  if (scale >= 1) {
    return {file, width: bitmap.width, height: bitmap.height};
  }
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({type: file.type, quality: 0.8});
  return {file: new File([blob], file.name, {type: blob.type}), width, height};
}

export function createPickers(fileSystem) {
  async function copyToCache(file) {
    const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}`;
    await fileSystem.putBlob(path, new Blob([await file.arrayBuffer()]));
    const mime = file.type || 'application/octet-stream';
    return {path, fileName: file.name, mime, sizeBytes: file.size};
  }

  return {
    async pickImage({maxDimension}) {
      const [original] = await openFileChooser({accept: 'image/*'});
      if (!original) {
        return null;
      }
      const {file, width, height} = await downscaleImage(
        original,
        maxDimension,
      );
      return {...(await copyToCache(file)), width, height};
    },

    async pickFiles({allowsMultiple = false, maxBytes} = {}) {
      const files = await openFileChooser({multiple: allowsMultiple});
      assertFileSizes(
        files.map(file => ({fileName: file.name, sizeBytes: file.size})),
        maxBytes,
      );
      return Promise.all(files.map(copyToCache));
    },

    saveFile: file => deliverFile(fileSystem, file),
  };
}
