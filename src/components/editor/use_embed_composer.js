import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {insertBlock, replaceBlock} from '../../editor/block_commands';
import {useBlockComposer} from '../blocks/use_block_composer';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';

/**
 * Returns `composeEmbed(request)`, which opens a composer and commits its
 * result to `session`. `request` is {type, blockId} to edit a block, or {type,
 * anchorId, triggerText} to insert one. It resolves to false after a cancel.
 *
 * Until the result is stored, the request is the document's composer draft,
 * with the unfinished work as `fields`. Passing that draft back resumes it.
 */
export function useEmbedComposer(session) {
  const {t} = useTranslation();
  const {blocks} = useStore();
  const composeBlock = useBlockComposer();
  const runAction = useSafeAction();

  return useCallback(
    async request => {
      const {view, documentId} = session;
      let hasDraft = Boolean(request.fields);
      function saveDraft(fields) {
        if (fields || hasDraft) {
          hasDraft = Boolean(fields);
          const draft = fields && {...request, fields};
          runAction(
            () => blocks.setComposerDraft(documentId, draft),
            t('editor.saveFailed.title'),
          );
        }
      }

      const block = await composeBlock({
        type: request.type,
        documentId,
        content: view.blocks.get(request.blockId)?.content,
        draft: request.fields,
        onDraftChange: saveDraft,
      });
      if (!block) {
        return false;
      }
      // An edited block that sync deleted meanwhile comes back at the end.
      if (!session.runCommand(replaceBlock, request.blockId, block)) {
        session.runCommand(insertBlock, block, request);
      }
      session.saver.flush().then(isSaved => isSaved && saveDraft(null));
      return true;
    },
    [blocks, composeBlock, runAction, session, t],
  );
}
