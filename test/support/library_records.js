import {saveRecords} from '../../src/database/records';
import {
  getAttachmentDirectory,
  getAttachmentLocalPath,
  getAttachmentPath,
} from '../../src/utils/attachment_paths';

/** Stores folders unchecked, as sync does. Each key of `parentIds` is a folder's id and name. */
export const seedFolders = (database, parentIds, fields) =>
  database.write(transaction =>
    saveRecords(
      transaction,
      'folder',
      Object.entries(parentIds).map(([id, parentId]) => ({
        id,
        name: id,
        parentId,
        createdAt: 1,
        updatedAt: 1,
        ...fields,
      })),
    ),
  );

/** Stores an attachment row and its file, which holds `id` as text. Returns the file's path. */
export async function seedAttachment(
  {database, services: {files}},
  {id, documentId},
) {
  const attachment = {
    id,
    documentId,
    kind: 'file',
    fileName: 'plan.txt',
    mime: 'text/plain',
    sizeBytes: id.length,
    localPath: getAttachmentLocalPath(id, 'plan.txt'),
    updatedAt: 1,
  };
  await files.makeDirectory(getAttachmentDirectory(files));
  await files.writeText(getAttachmentPath(files, attachment), id);
  await database.write(transaction =>
    saveRecords(transaction, 'attachment', [attachment]),
  );
  return getAttachmentPath(files, attachment);
}
