import {getEnv} from 'mobx-state-tree';
import {createDocuments} from '../database/documents';
import {saveRecords} from '../database/records';
import {buildExampleDrafts} from './example_drafts';

/**
 * Adds the three example documents in the language of `t`, all or none.
 * Resolves with them, or rejects with DocumentLimitError at the free limit.
 */
export async function addExampleDocuments(store, t) {
  const {database, services} = getEnv(store);
  const {files} = services;
  const now = database.getTime();
  const drafts = buildExampleDrafts({t, createId: database.createId, now});
  const attachments = [];

  async function attachBlockFile(documentId, block) {
    const {fileName, mime, base64, text} = block.file;
    const attachment = await store.attachments.writeAttachmentFile(
      {documentId, kind: block.type, fileName, mime},
      path =>
        base64 ? files.writeBase64(path, base64) : files.writeText(path, text),
    );
    attachments.push({...attachment, updatedAt: now});
    block.content.attachmentId = attachment.id;
  }

  try {
    for (const draft of drafts) {
      for (const block of draft.blocks.filter(({file}) => file)) {
        await attachBlockFile(draft.id, block);
      }
    }
    return await database.write(async transaction => {
      const documents = await createDocuments(transaction, drafts, {
        isSubscribed: store.billing.isSubscribed,
      });
      await saveRecords(transaction, 'attachment', attachments);
      return documents;
    });
  } catch (error) {
    await store.attachments.removeFiles(attachments);
    throw error;
  }
}
