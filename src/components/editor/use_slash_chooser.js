import {reaction} from 'mobx';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {toHalfWidth} from '../../editor/half_width';
import {filterBlockOptions} from './block_options';

/**
 * Returns the props of a SlashChooser, or null. It opens when "/" is typed on an
 * empty line, and closes when the caret leaves or nothing matches. Call it in an observer.
 */
export function useSlashChooser(session, actions) {
  const {t} = useTranslation();
  const {view} = session;
  const [blockId, setBlockId] = useState(null);

  useEffect(
    () =>
      reaction(
        () => session.notice,
        ({name}) => name === 'blockChooser' && setBlockId(view.focusedId),
      ),
    [session, view],
  );

  const text =
    blockId && blockId === view.focusedId
      ? view.getBlock(blockId).content.text
      : '';
  const options =
    toHalfWidth(text.charAt(0)) === '/'
      ? filterBlockOptions(t, text.slice(1))
      : [];
  if (options.length === 0) {
    if (blockId) {
      setBlockId(null);
    }
    return null;
  }

  function chooseOption(option) {
    setBlockId(null);
    actions.addBlock({
      option,
      triggerText: view.blocks.get(blockId).content.text,
    });
  }

  return {options, onChoose: chooseOption, onClose: () => setBlockId(null)};
}
