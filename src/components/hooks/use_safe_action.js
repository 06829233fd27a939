import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {isStorageFullError} from '../../utils/errors';
import {useStore} from './use_store';

/**
 * Returns `runAction(action, failureMessage?)`, which shows a toast when the
 * action throws and then resolves with undefined.
 */
export function useSafeAction() {
  const {t} = useTranslation();
  const {toast} = useStore();
  return useCallback(
    async (action, failureMessage = t('common.actionFailed')) => {
      try {
        return await action();
      } catch (error) {
        toast.show({
          message: isStorageFullError(error)
            ? t('common.storageFull')
            : failureMessage,
        });
        return undefined;
      }
    },
    [t, toast],
  );
}
