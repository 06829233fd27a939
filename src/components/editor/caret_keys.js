import {observer} from 'mobx-react';
import {toggleStyle} from '../../editor/format_commands';
import {moveCaretAcrossBlocks} from '../../editor/text_commands';
import {useKeyCommand} from '../hooks/use_key_command';
import {useComputed} from './use_computed';

function getCaretPosition({view, enterHandler}) {
  const {selection} = view;
  // While the "/" chooser handles Enter, it has the arrows too.
  const isCaret =
    view.hasFocus && selection.start === selection.end && !enterHandler;
  return {
    isCaret,
    isAtStart: isCaret && selection.end === 0,
    isAtEnd:
      isCaret &&
      selection.end === view.getBlock(selection.blockId).content.text.length,
  };
}

/** The hardware keys of the focused input: styles, and arrows and Backspace at its edges. */
export const CaretKeys = observer(function CaretKeys({
  session,
  isSingleLineBox,
  onBackspace,
}) {
  const {isCaret, isAtStart, isAtEnd} = useComputed(getCaretPosition, session);
  const isSingleLine = isSingleLineBox.get();
  const moveCaret = (direction, keepsColumn) => () =>
    session.runCommand(moveCaretAcrossBlocks, direction, keepsColumn);
  useKeyCommand('bold', () => session.runCommand(toggleStyle, 'bold'));
  useKeyCommand('italic', () => session.runCommand(toggleStyle, 'italic'));
  useKeyCommand('backspace', onBackspace, isAtStart);
  useKeyCommand('arrowLeft', moveCaret(-1, false), isAtStart);
  useKeyCommand('arrowRight', moveCaret(1, false), isAtEnd);
  useKeyCommand(
    'arrowUp',
    moveCaret(-1, isSingleLine),
    isAtStart || (isCaret && isSingleLine),
  );
  useKeyCommand(
    'arrowDown',
    moveCaret(1, isSingleLine),
    isAtEnd || (isCaret && isSingleLine),
  );
  return null;
});
