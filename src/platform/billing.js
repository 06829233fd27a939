import {requireNativeModule} from 'expo';
import {Linking, Platform} from 'react-native';
import {PLAY_LICENSE_KEY, STORE_URLS} from '../config';
import {createAppStoreBilling} from './app_store_billing';
import {createGooglePlayBilling} from './google_play_billing';

/**
 * Creates the `Billing` service over modules/billing.
 *
 * - `getPlans()` resolves with `[{id, price}]`; `price` is store-localized text.
 * - `getEntitlement()` and `restore()` resolve with `{active, plan, expiresAt}`.
 * - `purchase(plan)` resolves with `{isPending, entitlement}`.
 * - `subscribe(listener)` reports that the entitlement may have changed.
 *
 * A rejection that is not a BillingError means that the store is unavailable.
 */
export function createBilling() {
  const nativeModule = requireNativeModule('Billing');
  const store =
    Platform.OS === 'ios'
      ? createAppStoreBilling(nativeModule)
      : createGooglePlayBilling(nativeModule, PLAY_LICENSE_KEY);

  return {
    ...store,

    // The store app handles this URL, so it cannot open in the in-app browser.
    manageSubscription: () =>
      Linking.openURL(STORE_URLS[store.storeId].subscriptions),

    subscribe(listener) {
      const subscription = nativeModule.addListener('onPurchasesUpdated', () =>
        listener(),
      );
      return () => subscription.remove();
    },
  };
}
