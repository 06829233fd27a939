export const ATTACHMENT_DIRECTORY = 'attachments';

/** Returns the lower-case ASCII extension of `fileName` without its dot, or ''. */
export function getFileExtension(fileName) {
  return /.\.([a-z0-9]{1,10})$/i.exec(fileName)?.[1].toLowerCase() ?? '';
}

/**
 * Returns the `localPath` of an attachment, relative to the document directory.
 * Both arguments can come from an archive or another device, so only the word
 * characters of `id` and the extension of `fileName` reach the path.
 */
export function getAttachmentLocalPath(id, fileName) {
  const baseName = id.replace(/[^\w-]/g, '_');
  const extension = getFileExtension(fileName);
  return `${ATTACHMENT_DIRECTORY}/${baseName}${extension && `.${extension}`}`;
}

/** Returns the absolute path of the directory that holds all attachment files. */
export function getAttachmentDirectory(files) {
  return `${files.documentDirectory}/${ATTACHMENT_DIRECTORY}`;
}

/** Returns the absolute path of the file of `attachment`. */
export function getAttachmentPath(files, attachment) {
  return `${files.documentDirectory}/${attachment.localPath}`;
}
