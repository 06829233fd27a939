import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {convertBlocks, indentBlocks} from '../../editor/block_commands';
import {TITLE_ID} from '../../editor/block_sequence';
import {
  canFormat,
  getActiveStyles,
  toggleStyle,
} from '../../editor/format_commands';
import {findSelectedLink} from '../../editor/link_commands';
import {LIST_TYPES} from '../../utils/block_types';
import {MAX_LIST_INDENT} from '../../utils/limits';
import {BLOCK_OPTIONS, getOptionLabel} from '../editor/block_options';
import {useComputed} from '../editor/use_computed';
import {useOpenUrl} from '../hooks/use_open_url';
import {useStore} from '../hooks/use_store';
import {ToolbarButton} from './toolbar_button';

const STYLE_ICONS = {
  bold: 'bold',
  italic: 'italic',
  strike: 'strikethrough',
  code: 'code',
};
const MAX_HEADING_LEVEL = 3;
const PARAGRAPH = {type: 'paragraph'};

const getOption = id => BLOCK_OPTIONS.find(option => option.id === id);

function getCaretFormat({view}) {
  const block = view.getBlock(view.focusedId ?? TITLE_ID);
  const {level, indent = 0} = block.content;
  const activeStyles = view.hasFocus ? getActiveStyles(view) : [];
  const link = view.hasFocus && findSelectedLink(view);
  // A caret at the end of a link may still be typing it.
  const url = link && view.selection.start < link.end ? link.url : null;
  return {type: block.type, level, indent, activeStyles, url};
}

/** The toolbar's buttons for the format of the caret's block and text. */
export const FormatButtons = observer(function FormatButtons({
  session,
  actions,
}) {
  const {t} = useTranslation();
  const {toast} = useStore();
  const openUrl = useOpenUrl();
  const {
    type,
    level = 0,
    indent,
    activeStyles,
    url,
  } = useComputed(getCaretFormat, session);
  const isTitle = type === TITLE_ID;
  const runOnBlock = (command, argument) =>
    session.runCommand(command, session.view.targetIds, argument);

  function indentItem() {
    if (!runOnBlock(indentBlocks, 1)) {
      toast.show({
        message: t('editor.notices.indentLimit', {max: MAX_LIST_INDENT}),
      });
    }
  }

  const describeType = id => ({
    icon: getOption(id).icon,
    label: getOptionLabel(t, id),
    isActive: type === id,
    isDisabled: isTitle,
    onPress: () =>
      runOnBlock(convertBlocks, type === id ? PARAGRAPH : getOption(id)),
  });
  const describeStyle = style => ({
    icon: STYLE_ICONS[style],
    label: t(`editor.toolbar.${style}`),
    isActive: activeStyles.includes(style),
    isDisabled: !canFormat({type}),
    onPress: () => session.runCommand(toggleStyle, style),
  });
  const indentButtons = [
    {
      icon: 'list-indent-decrease',
      label: t('editor.blockMenu.outdent'),
      isDisabled: indent === 0,
      onPress: () => runOnBlock(indentBlocks, -1),
    },
    {
      icon: 'list-indent-increase',
      label: t('editor.blockMenu.indent'),
      onPress: indentItem,
    },
  ];

  const openLinkButton = {
    icon: 'external-link',
    color: 'accent',
    label: t('editor.toolbar.openLink'),
    onPress: () => openUrl(url),
  };

  const buttons = [
    ...(url ? [openLinkButton] : []),
    {
      ...describeType('heading'),
      icon: level ? `heading-${level}` : 'heading',
      onPress: () =>
        runOnBlock(
          convertBlocks,
          level < MAX_HEADING_LEVEL
            ? {type: 'heading', level: level + 1}
            : PARAGRAPH,
        ),
    },
    describeType('checklist'),
    ...(LIST_TYPES.has(type) ? indentButtons : []),
    ...['bold', 'italic'].map(describeStyle),
    {
      icon: 'image',
      label: getOptionLabel(t, 'image'),
      onPress: () => actions.addBlock({option: getOption('image')}),
    },
    ...['bullet', 'dash', 'numbered'].map(describeType),
    ...['strike', 'code'].map(describeStyle),
    {
      icon: 'link',
      label: t('editor.toolbar.link'),
      isDisabled: !canFormat({type}),
      onPress: actions.editLink,
    },
  ];
  return buttons.map(button => (
    <ToolbarButton key={button.label} {...button} />
  ));
});
