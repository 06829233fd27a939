// A record can carry one file, its asset: the file of an attachment, or fields
// that exceed the 1 MB that a CloudKit record holds.
import {getRecords} from '../database/records';
import {
  getAttachmentDirectory,
  getAttachmentLocalPath,
  getAttachmentPath,
} from '../utils/attachment_paths';
import {
  getByteCount,
  getTransferDirectory,
  parseRemoteObject,
} from '../utils/sync_transfer';
import {hasValidFields} from './record_validation';

const MAX_INLINE_BYTES = 700 * 1024;

export const removeTransferFiles = files =>
  files.remove(getTransferDirectory(files));

export async function removeAttachmentFiles(files, attachments) {
  for (const attachment of attachments) {
    await files.remove(getAttachmentPath(files, attachment));
  }
}

/** Returns `record` with the `assetPath` to upload, if it needs one. `stored` is its row. */
export async function attachAsset(files, record, stored) {
  if (record.type === 'attachment' && record.fields) {
    const assetPath = getAttachmentPath(files, stored);
    // Without its file the record is still pushed, and other devices show the placeholder too.
    return (await files.exists(assetPath)) ? {...record, assetPath} : record;
  }
  if (getByteCount(record.fields) <= MAX_INLINE_BYTES) {
    return record;
  }
  const assetPath = `${getTransferDirectory(files)}/${encodeURIComponent(record.id)}.json`;
  await files.makeDirectory(getTransferDirectory(files));
  await files.writeText(assetPath, JSON.stringify(record.fields));
  return {...record, fields: {}, hasExternalFields: true, assetPath};
}

/** Returns `records` with the fields that were stored as an asset read back in. */
export async function readExternalFields(files, records) {
  const completeRecords = [];
  for (const record of records) {
    completeRecords.push(
      record.hasExternalFields && record.assetPath
        ? {
            ...record,
            fields: parseRemoteObject(await files.readText(record.assetPath)),
          }
        : record,
    );
  }
  return completeRecords;
}

/** Moves downloaded files to their attachment paths. Returns `{id, localPath}` for each new file. */
export async function installAttachmentFiles(files, records) {
  const installedFiles = [];
  for (const {id, type, fields, assetPath} of records) {
    if (
      type === 'attachment' &&
      assetPath &&
      fields &&
      hasValidFields({id, type, fields})
    ) {
      const attachment = {
        id,
        localPath: getAttachmentLocalPath(id, fields.fileName),
      };
      const path = getAttachmentPath(files, attachment);
      if (!(await files.exists(path))) {
        await files.makeDirectory(getAttachmentDirectory(files));
        await files.moveFile(assetPath, path);
        installedFiles.push(attachment);
      }
    }
  }
  return installedFiles;
}

/** Removes the installed files for which the merge stored no row. */
export async function removeUnusedFiles({database, files}, installedFiles) {
  if (installedFiles.length > 0) {
    const ids = installedFiles.map(file => file.id);
    const attachments = await database.read(reader =>
      getRecords(reader, 'attachment', ids),
    );
    const usedPaths = new Set(
      attachments.map(attachment => attachment.localPath),
    );
    await removeAttachmentFiles(
      files,
      installedFiles.filter(file => !usedPaths.has(file.localPath)),
    );
  }
}
