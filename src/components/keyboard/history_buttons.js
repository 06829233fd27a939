import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ToolbarButton} from './toolbar_button';

/** Redo appears on the leading side, so that Undo stays under a repeating finger. */
export const HistoryButtons = observer(function HistoryButtons({session}) {
  const {t} = useTranslation();
  return (
    <>
      {session.canRedo && (
        <ToolbarButton
          icon="redo-2"
          label={t('editor.toolbar.redo')}
          onPress={session.redo}
        />
      )}
      <ToolbarButton
        icon="undo-2"
        label={t('common.undo')}
        isDisabled={!session.canUndo}
        onPress={session.undo}
      />
    </>
  );
});
