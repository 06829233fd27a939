import {useNavigation} from '@react-navigation/native';
import {when} from 'mobx';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getBillingErrorCode} from '../../utils/billing_error';
import {useStore} from '../hooks/use_store';

/**
 * The Paywall's store actions. `notice` is the last result that leaves the
 * Paywall open, as a key of billing.notices; once it has closed, a toast shows it.
 */
export function usePurchaseActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {billing, toast} = useStore();
  const [notice, setNotice] = useState(null);
  const [hasPurchased, setHasPurchased] = useState(false);

  const showToast = key => toast.show({message: t(`billing.notices.${key}`)});
  const showNotice = key =>
    navigation.isFocused() ? setNotice(key) : showToast(key);

  async function purchasePlan(plan) {
    const wasSubscribed = billing.isSubscribed;
    if (await billing.purchase(plan)) {
      showNotice('pending');
      if (!wasSubscribed) {
        when(
          () => billing.isSubscribed,
          () => showToast('subscribed'),
        );
      }
    } else {
      showToast(wasSubscribed ? 'planChanged' : 'subscribed');
      setHasPurchased(true);
    }
  }

  async function restorePurchases() {
    await billing.restore();
    if (billing.isSubscribed) {
      showToast('restored');
    } else {
      showNotice('nothingToRestore');
    }
  }

  async function runOperation(operation, {isCancelSilent = false} = {}) {
    if (billing.activeOperation) {
      return;
    }
    setNotice(null);
    try {
      await operation();
    } catch (error) {
      const code = getBillingErrorCode(error);
      if (code !== 'cancelled' || !isCancelSilent) {
        showNotice(code);
      }
    }
  }

  return {
    notice: notice ?? (billing.isPurchasePending ? 'pending' : null),
    hasPurchased,
    startPurchase: plan => runOperation(() => purchasePlan(plan)),
    startRestore: () => runOperation(restorePurchases, {isCancelSilent: true}),
  };
}
