import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {
  convertBlocks,
  deleteBlocks,
  duplicateBlocks,
  indentBlocks,
  insertBlock,
} from '../../editor/block_commands';
import {
  createParagraph,
  hasFormat,
  isTextBlock,
} from '../../editor/block_content';
import {createCaret} from '../../editor/changes';
import {joinBackward} from '../../editor/text_commands';
import {MenuButton} from '../controls/menu_button';
import {getOptionLabel, TEXT_OPTIONS} from './block_options';
import {useComputed} from './use_computed';

/** What the target blocks allow. It changes with their type and position, not with their text. */
export function getTargetTraits({view}) {
  const {targetIds, outline} = view;
  const blocks = targetIds.map(id => view.getBlock(id));
  const [first] = blocks;
  const hasPrevious = Boolean(first) && outline.ids[0] !== first.id;
  return {
    hasTargets: blocks.length > 0,
    isSelecting: Boolean(view.range),
    isEmbed: blocks.length === 1 && !isTextBlock(first),
    hasText: blocks.some(isTextBlock),
    formatId: TEXT_OPTIONS.find(option =>
      blocks.every(block => hasFormat(block, option)),
    )?.id,
    canIndent: Boolean(indentBlocks(view, targetIds, 1)),
    canOutdent: Boolean(indentBlocks(view, targetIds, -1)),
    canMoveUp: hasPrevious,
    canMoveDown: Boolean(first) && outline.ids.at(-1) !== targetIds.at(-1),
    canJoin:
      !view.range &&
      hasPrevious &&
      first.type === 'paragraph' &&
      isTextBlock(view.blocks.getPrevious(first.id)),
  };
}

const joinToPrevious = state =>
  joinBackward({...state, selection: createCaret(state.selection.blockId, 0)});

/** The menu of the caret's block, or of the selected blocks. */
export const BlockMenuButton = observer(function BlockMenuButton({
  session,
  actions,
}) {
  const {t} = useTranslation();
  const {view} = session;
  const traits = useComputed(getTargetTraits, session);
  const {isSelecting} = traits;
  const bindCommand = (command, argument) => () =>
    session.runCommand(command, view.targetIds, argument);
  const createItem = (id, icon, onPress, fields) => ({
    id,
    title: t(`editor.blockMenu.${id}`),
    icon,
    onPress,
    ...fields,
  });

  const formatItems = TEXT_OPTIONS.map(option => ({
    id: option.id,
    title: getOptionLabel(t, option.id),
    icon: option.icon,
    isSelected: option.id === traits.formatId,
    onPress: bindCommand(convertBlocks, option),
  }));
  const items = [
    traits.hasText &&
      createItem('turnInto', 'repeat-2', undefined, {actions: formatItems}),
    traits.canIndent &&
      createItem(
        'indent',
        'list-indent-increase',
        bindCommand(indentBlocks, 1),
      ),
    traits.canOutdent &&
      createItem(
        'outdent',
        'list-indent-decrease',
        bindCommand(indentBlocks, -1),
      ),
    !isSelecting &&
      createItem('moveUp', 'arrow-up', () => actions.moveTargets(-1), {
        isDisabled: !traits.canMoveUp,
      }),
    !isSelecting &&
      createItem('moveDown', 'arrow-down', () => actions.moveTargets(1), {
        isDisabled: !traits.canMoveDown,
      }),
    traits.canJoin &&
      createItem('join', 'merge', () => session.runCommand(joinToPrevious)),
    isSelecting &&
      createItem('addTextBelow', 'pilcrow', () =>
        session.runCommand(insertBlock, createParagraph(), {
          anchorId: view.targetIds.at(-1),
        }),
      ),
    createItem('duplicate', 'copy', bindCommand(duplicateBlocks)),
    isSelecting
      ? createItem('selectAll', 'square-dashed', () =>
          view.selectRange(view.outline.ids.at(-1), view.outline.ids[0]),
        )
      : createItem('select', 'square-dashed', () =>
          actions.selectBlock(view.focusedId),
        ),
    !isSelecting &&
      createItem('delete', 'trash-2', bindCommand(deleteBlocks), {
        isDestructive: true,
      }),
  ];

  return (
    traits.hasTargets && (
      <MenuButton
        label={t('editor.blockMenu.title')}
        actions={items.filter(Boolean)}
      />
    )
  );
});
