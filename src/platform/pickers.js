import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {assertFileSizes} from '../utils/file_size_limit';
import {crypto} from './crypto';
import {getFilePath, getFileUri} from './file_uris';
import {files} from './files';

// At quality 1, iOS keeps a small image's EXIF data and labels HEIC as JPEG.
const IMAGE_QUALITY = 0.8;

function ignoreCancellation(error) {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
}

async function pickImage({maxDimension}) {
  const {assets, didCancel, errorCode, errorMessage} = await launchImageLibrary(
    {
      mediaType: 'photo',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: IMAGE_QUALITY,
    },
  );
  if (errorCode) {
    throw Object.assign(new Error(errorMessage ?? errorCode), {
      code: errorCode,
    });
  }
  if (didCancel) {
    return null;
  }
  const [{uri, fileName, type, fileSize, width, height}] = assets;
  return {
    path: getFilePath(uri),
    fileName,
    mime: type === 'image/jpg' ? 'image/jpeg' : type,
    sizeBytes: fileSize,
    width,
    height,
  };
}

async function copyToCache({uri, name, type}) {
  // The provider's name is untrusted and can be null, so it never reaches a path.
  const copyName = crypto.createUuid();
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: copyName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = getFilePath(copy.localUri);
  return {
    path,
    fileName: name ?? copyName,
    mime: type ?? 'application/octet-stream',
    sizeBytes: await files.getSize(path),
  };
}

async function pickFiles({allowsMultiple = false, maxBytes} = {}) {
  const documents = await pick({allowMultiSelection: allowsMultiple}).catch(
    ignoreCancellation,
  );
  assertFileSizes(
    documents.map(({name, size}) => ({fileName: name, sizeBytes: size})),
    maxBytes,
  );
  const copies = [];
  try {
    for (const document of documents) {
      copies.push(await copyToCache(document));
    }
    // A provider can omit the size, so only the copy's size is certain.
    assertFileSizes(copies, maxBytes);
  } catch (error) {
    await Promise.all(copies.map(copy => files.remove(copy.path)));
    throw error;
  }
  return copies;
}

/** iOS names the saved file after `path`, and Android after `fileName`. */
async function saveFile({path, fileName, mime}) {
  const [result] = await saveDocuments({
    sourceUris: [getFileUri(path)],
    fileName,
    mimeType: mime,
    copy: true,
  }).catch(ignoreCancellation);
  if (result?.error) {
    throw new Error(result.error);
  }
  return result !== undefined;
}

/** Picked files are temporary copies, which the caller moves or removes. */
export const pickers = {pickImage, pickFiles, saveFile};
