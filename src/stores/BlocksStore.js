import {getEnv, getRoot, types} from 'mobx-state-tree';
import {getComposerDraft, setComposerDraft} from '../database/composer_drafts';
import {
  getLinkTarget,
  listBacklinks,
  listLinkTargets,
} from '../database/document_links';
import {
  editDocument,
  loadDocument,
  markDocumentOpened,
} from '../database/documents';
import {getRecord} from '../database/records';
import {setChecked} from '../utils/check_state';

/** The queries and edits behind Reader, Presenter, document links and the block composers. */
export const BlocksStore = types.model('BlocksStore', {}).actions(self => {
  const {database} = getEnv(self);
  return {
    getLinkTarget: targetId =>
      database.read(reader => getLinkTarget(reader, targetId)),
    listBacklinks: documentId =>
      database.read(reader => listBacklinks(reader, documentId)),
    listLinkTargets: options =>
      database.read(reader => listLinkTargets(reader, options)),

    getComposerDraft: documentId =>
      database.read(reader => getComposerDraft(reader, documentId)),
    setComposerDraft: (documentId, draft) =>
      database.write(transaction =>
        setComposerDraft(transaction, documentId, draft),
      ),

    /** Never rejects: a failure only leaves the order of Recent as it was. */
    markOpened: documentId =>
      database
        .write(transaction => markDocumentOpened(transaction, documentId))
        .catch(() => {}),

    /** Resolves with the document and its blocks without cleared items, or null when it was purged. */
    async loadReadableDocument(documentId) {
      await getRoot(self).editor.flushDrafts();
      const document = await database.read(reader =>
        loadDocument(reader, documentId),
      );
      return (
        document && {
          ...document,
          blocks: document.blocks.filter(block => !block.content.cleared),
        }
      );
    },

    toggleChecked: blockId =>
      database.write(async transaction => {
        const block = await getRecord(transaction, 'block', blockId);
        const content = setChecked(
          block.content,
          !block.content.checked,
          transaction.now,
        );
        await editDocument(transaction, block.documentId, {
          savedBlocks: [{...block, content}],
        });
      }),
  };
});
