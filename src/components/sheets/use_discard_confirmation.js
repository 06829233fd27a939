import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../hooks/use_services';
import {useCloseSheet} from './sheet';

/** Returns a Sheet's `onRequestClose`, which asks before discarding typed text. */
export function useDiscardConfirmation(hasUnsavedText) {
  const {t} = useTranslation();
  const {dialogs} = useServices();
  const closeSheet = useCloseSheet();
  // ActionSheet keeps the first onRequestClose that it was given.
  const hasUnsavedTextRef = useRef(false);
  hasUnsavedTextRef.current = hasUnsavedText;

  async function confirmDiscard() {
    const isConfirmed = await dialogs.confirm({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      closeSheet();
    }
  }

  return () => {
    if (hasUnsavedTextRef.current) {
      confirmDiscard();
    }
    return !hasUnsavedTextRef.current;
  };
}
