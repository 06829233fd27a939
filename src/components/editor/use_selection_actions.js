import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteBlocks, moveBlocks} from '../../editor/block_commands';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';
import {describeBlock} from './block_options';

/** Returns the editor's actions on whole blocks. The object is stable. */
export function useSelectionActions(session) {
  const {t} = useTranslation();
  const {editor, toast} = useStore();
  const runAction = useSafeAction();

  return useMemo(() => {
    const {view, documentId} = session;

    const copyBlocks = blockIds =>
      runAction(async () => {
        const blocks = blockIds.map(id => view.blocks.get(id));
        await editor.clipboard.copyBlocks({
          documentId,
          blocks,
          fallbackText: describeBlock(t, blocks[0]),
        });
        toast.show({message: t('editor.copied')});
        return true;
      });

    return {
      selectBlock: blockId => view.selectRange(blockId),

      /** Extends the selection to a row; a press on the row that ends it drops the rest, then that row. */
      extendSelection(blockId) {
        const {anchorId, headId} = view.range;
        if (blockId !== headId) {
          view.selectRange(anchorId, blockId);
        } else if (blockId === anchorId) {
          view.clearRange();
        } else {
          view.selectRange(blockId);
        }
      },

      moveTargets(direction) {
        const {targetIds} = view;
        if (session.runCommand(moveBlocks, targetIds, direction)) {
          view.revealRow(targetIds.at(direction < 0 ? 0 : -1));
        }
      },

      async copySelection() {
        if (await copyBlocks(view.targetIds)) {
          view.clearRange();
        }
      },

      async cutSelection() {
        const {range, targetIds} = view;
        // The selection may have changed while the clipboard was written.
        if ((await copyBlocks(targetIds)) && view.range === range) {
          session.runCommand(deleteBlocks, view.targetIds);
        }
      },
    };
  }, [editor, runAction, session, t, toast]);
}
