import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {insertBlock, updateContent} from '../../editor/block_commands';
import {isTextBlock, mergeContent} from '../../editor/block_content';
import {clearCompleted} from '../../editor/checklist_commands';
import {getLinkDraft, insertLink} from '../../editor/link_commands';
import {showSheet} from '../sheets/show_sheet';
import {useEmbedComposer} from './use_embed_composer';
import {useSelectionActions} from './use_selection_actions';

/** Returns the editor's actions that involve a sheet, a picker or the clipboard. The object is stable. */
export function useEditorActions(session) {
  const {t} = useTranslation();
  const composeEmbed = useEmbedComposer(session);
  const selectionActions = useSelectionActions(session);

  return useMemo(() => {
    const {view} = session;

    /** Returns a function that gives the caret back. */
    function hideKeyboard() {
      const {hasFocus} = view;
      view.releaseFocus();
      Keyboard.dismiss();
      return () =>
        hasFocus && view.selection && view.requestCaret(view.selection);
    }

    async function promptUser(sheetName, props) {
      const restoreCaret = hideKeyboard();
      const result = await showSheet(sheetName, props);
      restoreCaret();
      return result;
    }

    /** Resolves to false when the composer of an embed was cancelled. */
    function insertOption({type, level}, position) {
      if (!isTextBlock({type})) {
        return composeEmbed({type, ...position});
      }
      const content = mergeContent({text: ''}, {level});
      return session.runCommand(insertBlock, {type, content}, position);
    }

    function openComposer(request) {
      hideKeyboard();
      return composeEmbed(request);
    }

    return {
      ...selectionActions,
      hideKeyboard,
      openComposer,

      /** Adds a block of `option` at the caret; without one, asks which. */
      async addBlock({option, triggerText} = {}) {
        const position = {anchorId: view.focusedId, triggerText};
        if (option && isTextBlock(option)) {
          insertOption(option, position);
          return;
        }
        const restoreCaret = hideKeyboard();
        const chosen = option ?? (await showSheet('blockChooser'));
        if (!chosen || !(await insertOption(chosen, position))) {
          restoreCaret();
        }
      },

      async editLink() {
        const link = await promptUser('inlineLink', getLinkDraft(view));
        if (link && view.selection) {
          session.runCommand(insertLink, link);
        }
      },

      editEmbed: blockId =>
        openComposer({type: view.blocks.get(blockId).type, blockId}),

      async pickDueDay(blockId) {
        const day = view.blocks.get(blockId).content.dueDay ?? null;
        const title = t('editor.dueDay');
        const result = await promptUser('dayPicker', {day, title});
        if (result && result.day !== day) {
          session.runCommand(updateContent, blockId, {dueDay: result.day});
        }
      },

      clearCompleted: blockIds => session.runCommand(clearCompleted, blockIds),

      showCompletedItems() {
        hideKeyboard();
        showSheet('completedItems', {session});
      },
    };
  }, [composeEmbed, selectionActions, session, t]);
}
