import {reaction} from 'mobx';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {getSelectionContext} from '../../editor/text_commands';
import {formatFileSize} from '../../i18n/formatting';
import {MAX_TEXT_BYTES, MAX_TITLE_LENGTH} from '../../utils/limits';
import {useStore} from '../hooks/use_store';

/** Opens the document picker after "[[", and tells the writer which limit an input met. */
export function useEditorNotices(session, actions) {
  const {t} = useTranslation();
  const {toast} = useStore();

  useEffect(() => {
    function handleNotice({name}) {
      if (name === 'documentLink') {
        const triggerText = getSelectionContext(session.view).head.slice(-2);
        actions.addBlock({option: {type: 'docLink'}, triggerText});
      } else if (name !== 'blockChooser') {
        const limits = {
          maxLength: MAX_TITLE_LENGTH,
          maxSize: formatFileSize(MAX_TEXT_BYTES),
        };
        toast.show({message: t(`editor.notices.${name}`, limits)});
      }
    }
    return reaction(() => session.notice, handleNotice);
  }, [actions, session, t, toast]);
}
