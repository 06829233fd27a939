import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  deleteBlocks,
  insertBlock,
  moveBlocks,
  replaceBlock,
  updateContent,
} from '../../editor/block_commands';
import {isTextBlock, mergeContent} from '../../editor/block_content';
import {clearCompleted} from '../../editor/checklist_commands';
import {getLinkDraft, insertLink} from '../../editor/format_commands';
import {useBlockComposer} from '../blocks/use_block_composer';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';
import {showSheet} from '../sheets/show_sheet';
import {describeBlock} from './block_options';

/** Returns the editor's actions that involve a sheet, a picker or the clipboard. The object is stable. */
export function useEditorActions(session) {
  const {t} = useTranslation();
  const {editor, toast} = useStore();
  const {composeBlock, editBlock} = useBlockComposer();
  const runAction = useSafeAction();

  return useMemo(() => {
    const {view, documentId} = session;

    function hideKeyboard() {
      view.releaseFocus();
      Keyboard.dismiss();
    }

    /** Runs `prompt` without the keyboard, and gives the caret back afterwards. */
    async function promptUser(prompt) {
      const {hasFocus} = view;
      hideKeyboard();
      const result = await prompt();
      if (hasFocus && view.selection) {
        view.requestCaret(view.selection);
      }
      return result;
    }

    const composeDraft = option =>
      isTextBlock(option)
        ? {
            type: option.type,
            content: mergeContent({text: ''}, {level: option.level}),
          }
        : composeBlock(option.type, {documentId});

    /** Adds a block of `option` at the caret; without one, asks which. */
    async function addBlock({option, triggerText} = {}) {
      const anchorId = view.focusedId;
      async function chooseDraft() {
        const chosen = option ?? (await showSheet('blockChooser'));
        return chosen && composeDraft(chosen);
      }
      const draft =
        option && isTextBlock(option)
          ? composeDraft(option)
          : await promptUser(chooseDraft);
      if (draft) {
        session.runCommand(insertBlock, draft, {anchorId, triggerText});
      }
    }

    const copyTargets = () =>
      runAction(async () => {
        const blocks = view.targetIds.map(id => view.blocks.get(id));
        await editor.clipboard.copyBlocks({
          documentId,
          blocks,
          fallbackText: describeBlock(t, blocks[0]),
        });
        toast.show({message: t('editor.copied')});
        return true;
      });

    return {
      hideKeyboard,
      addBlock,

      async addLink() {
        const draft = getLinkDraft(session.getState());
        const link = await promptUser(() => showSheet('inlineLink', draft));
        if (link && view.selection) {
          session.runCommand(insertLink, link);
        }
      },

      async editEmbed(blockId) {
        hideKeyboard();
        const draft = await editBlock({
          ...view.blocks.get(blockId),
          documentId,
        });
        if (draft && !session.runCommand(replaceBlock, blockId, draft)) {
          // Sync deleted the block meanwhile; the edit brings it back.
          session.runCommand(insertBlock, draft, {anchorId: null});
        }
      },

      async pickDueDay(blockId) {
        const day = view.blocks.get(blockId).content.dueDay ?? null;
        const result = await promptUser(() =>
          showSheet('dayPicker', {day, title: t('editor.dueDay')}),
        );
        if (result && result.day !== day) {
          session.runCommand(updateContent, blockId, {dueDay: result.day});
        }
      },

      clearCompleted: blockIds => session.runCommand(clearCompleted, blockIds),

      showCompletedItems() {
        hideKeyboard();
        showSheet('completedItems', {session});
      },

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
        if (await copyTargets()) {
          view.clearRange();
        }
      },

      async cutSelection() {
        if ((await copyTargets()) && view.targetIds.length > 0) {
          session.runCommand(deleteBlocks, view.targetIds);
        }
      },
    };
  }, [composeBlock, editBlock, editor, runAction, session, t, toast]);
}
