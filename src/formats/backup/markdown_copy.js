import {getAttachmentLocalPath} from '../../utils/attachment_paths';
import {indexById} from '../../utils/collections';
import {addBlockPaths, buildVisibleDocument} from '../exported_document';
import {serializeMarkdownDocument} from '../markdown';

/** Returns the path of the file `target` as seen from the file `source`. */
function getRelativePath(source, target) {
  const directories = source.split('/').slice(0, -1);
  const segments = target.split('/');
  while (directories.length > 0 && directories[0] === segments[0]) {
    directories.shift();
    segments.shift();
  }
  return '../'.repeat(directories.length) + segments.join('/');
}

/** Serializes a bundle with links to the attachments and documents around it in the archive. */
export function serializeMarkdownCopy(bundle, {titles, markdownPaths}) {
  const attachmentsById = indexById(bundle.attachments);
  function getPath({attachmentId, targetId}) {
    const attachment = attachmentsById.get(attachmentId);
    const target = attachment
      ? getAttachmentLocalPath(attachment.id, attachment.fileName)
      : markdownPaths.get(targetId);
    return (
      target && getRelativePath(markdownPaths.get(bundle.document.id), target)
    );
  }
  return serializeMarkdownDocument(
    addBlockPaths(buildVisibleDocument(bundle, titles), getPath),
  );
}
