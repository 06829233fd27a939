import {useConfirmDiscard} from '../hooks/use_confirm_discard';
import {useCloseSheet} from './sheet';

/** Returns a Sheet's `onRequestClose`, which asks before discarding typed text. */
export function useDiscardConfirmation(hasUnsavedText) {
  const confirmDiscard = useConfirmDiscard();
  const closeSheet = useCloseSheet();
  return () => {
    if (hasUnsavedText) {
      confirmDiscard().then(isConfirmed => isConfirmed && closeSheet());
    }
    return !hasUnsavedText;
  };
}
