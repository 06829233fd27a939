import {useTranslation} from 'react-i18next';
import {useServices} from './use_services';

/** Returns `confirmDiscard(title?)`, which resolves with true when the user gives up their changes. */
export function useConfirmDiscard() {
  const {t} = useTranslation();
  const {dialogs} = useServices();
  return (title = t('common.discardTitle')) =>
    dialogs.confirm({
      title,
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
