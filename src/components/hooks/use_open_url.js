import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAction} from './use_safe_action';
import {useServices} from './use_services';

/** Returns `openUrl(url)`, which opens the in-app browser and reports a failure. */
export function useOpenUrl() {
  const {t} = useTranslation();
  const {browser} = useServices();
  const runAction = useSafeAction();
  return useCallback(
    url => runAction(() => browser.openUrl(url), t('links.openFailed')),
    [browser, runAction, t],
  );
}
