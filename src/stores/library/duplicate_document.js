import {getEnv, getRoot} from 'mobx-state-tree';
import {
  buildDuplicate,
  loadDuplicateSource,
  saveDuplicate,
} from '../../database/duplicates';
import {getAttachmentPath} from '../../utils/attachment_paths';
import {MAX_TITLE_LENGTH, truncateText} from '../../utils/limits';

// The block of an attachment without a file keeps its id, and so its placeholder.
async function listStoredAttachments(files, attachments) {
  const isStored = await Promise.all(
    attachments.map(attachment =>
      files.exists(getAttachmentPath(files, attachment)),
    ),
  );
  return attachments.filter((_, index) => isStored[index]);
}

/**
 * Copies a document, its blocks and its attachment files under new ids, and
 * resolves with the copy. `formatTitle(title)` names the copy of a titled
 * document. On any failure, DocumentLimitError included, no file stays behind.
 */
export async function duplicateDocument(store, id, formatTitle) {
  const {database, services} = getEnv(store);
  const {files} = services;
  const root = getRoot(store);
  await root.editor.flushDrafts();
  const source = await database.read(reader => loadDuplicateSource(reader, id));
  const attachments = await listStoredAttachments(files, source.attachments);
  const duplicate = buildDuplicate(
    {...source, attachments},
    {
      title:
        source.title &&
        truncateText(formatTitle(source.title), MAX_TITLE_LENGTH),
      createId: database.createId,
    },
  );
  try {
    for (const [index, attachment] of attachments.entries()) {
      await files.copyFile(
        getAttachmentPath(files, attachment),
        getAttachmentPath(files, duplicate.attachments[index]),
      );
    }
    return await database.write(transaction =>
      saveDuplicate(transaction, duplicate, {
        isSubscribed: root.billing.isSubscribed,
      }),
    );
  } catch (error) {
    await root.attachments.removeFiles(duplicate.attachments);
    throw error;
  }
}
