import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {LibraryError} from '../../utils/library_names';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';

/**
 * Returns `runAction(action, showRefusal?)`, which never rejects. The message of
 * a LibraryError goes to `showRefusal(message)`, by default a toast.
 */
export function useLibraryAction() {
  const {t} = useTranslation();
  const {toast} = useStore();
  const runSafeAction = useSafeAction();
  return useCallback(
    (action, showRefusal = message => toast.show({message})) =>
      runSafeAction(async () => {
        try {
          return await action();
        } catch (error) {
          if (!(error instanceof LibraryError)) {
            throw error;
          }
          showRefusal(t(`library.errors.${error.code}`, error.values));
          return undefined;
        }
      }, t('library.errors.incomplete')),
    [runSafeAction, t, toast],
  );
}
