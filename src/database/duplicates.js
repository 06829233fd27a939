import {getAttachmentLocalPath} from '../utils/attachment_paths';
import {LibraryError} from '../utils/library_names';
import {createDocuments, loadDocument} from './documents';
import {getRecords, saveRecords} from './records';

/** Returns a document with its `blocks` and the `attachments` that they reference. */
export async function loadDuplicateSource(reader, id) {
  const document = await loadDocument(reader, id);
  if (!document) {
    throw new LibraryError('documentMissing');
  }
  const attachmentIds = document.blocks.flatMap(
    ({content}) => content.attachmentId ?? [],
  );
  return {
    ...document,
    attachments: await getRecords(reader, 'attachment', attachmentIds),
  };
}

/**
 * Builds the records of a copy of `source` under new ids, without writing.
 * `attachments[index]` is the copy of `source.attachments[index]`.
 */
export function buildDuplicate(source, {title, createId}) {
  const copyIds = new Map(
    [source, ...source.blocks, ...source.attachments].map(({id}) => [
      id,
      createId(),
    ]),
  );
  const documentId = copyIds.get(source.id);
  const blocks = source.blocks.map(({id, type, content}) => ({
    id: copyIds.get(id),
    type,
    content: {
      ...content,
      attachmentId: copyIds.get(content.attachmentId) ?? content.attachmentId,
      conflictOf: copyIds.get(content.conflictOf),
    },
  }));
  const attachments = source.attachments.map(attachment => {
    const id = copyIds.get(attachment.id);
    const localPath = getAttachmentLocalPath(id, attachment.localPath);
    return {...attachment, id, documentId, localPath};
  });
  const {folderId, tags} = source;
  return {draft: {id: documentId, title, folderId, tags, blocks}, attachments};
}

/** Stores the result of buildDuplicate within the free limit, and returns the document. */
export async function saveDuplicate(
  transaction,
  {draft, attachments},
  {isSubscribed},
) {
  const [document] = await createDocuments(transaction, [draft], {
    isSubscribed,
  });
  await saveRecords(
    transaction,
    'attachment',
    attachments.map(attachment => ({
      ...attachment,
      updatedAt: transaction.now,
    })),
  );
  return document;
}
