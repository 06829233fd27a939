import {getAttachmentPath} from '../utils/attachment_paths';
import {throwIfAborted} from '../utils/cancellation';
import {addBlockPaths} from './exported_document';
import {createPathAllocator, splitFileName} from './file_names';
import {serializeMarkdownDocument} from './markdown';

/**
 * Writes `document.md` and `attachments/` into the ZIP file at `target`, by way
 * of `stagingDirectory`. Every one of `attachments` must have its file.
 */
export async function writeDocumentArchive(
  {files, archive},
  {document, attachments, stagingDirectory, target, signal, onProgress},
) {
  const allocatePath = createPathAllocator();
  const pathsByAttachmentId = new Map();
  await files.makeDirectory(`${stagingDirectory}/attachments`);
  for (const attachment of attachments) {
    throwIfAborted(signal);
    const {stem, extension} = splitFileName(
      attachment.fileName,
      attachment.kind,
    );
    const path = allocatePath(`attachments/${stem}`, extension);
    await files.copyFile(
      getAttachmentPath(files, attachment),
      `${stagingDirectory}/${path}`,
    );
    pathsByAttachmentId.set(attachment.id, path);
    onProgress(pathsByAttachmentId.size / (attachments.length + 1));
  }
  const markdown = serializeMarkdownDocument(
    addBlockPaths(document, content =>
      pathsByAttachmentId.get(content.attachmentId),
    ),
  );
  await files.writeText(`${stagingDirectory}/document.md`, markdown);
  await archive.zip(stagingDirectory, target, {signal});
}
