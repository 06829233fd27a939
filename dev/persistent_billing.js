import {createFakeBilling} from './billing.fake';

const STORAGE_KEY = 'fakeBilling';

/** Creates the fake `Billing` with an entitlement that survives a reload, as a store's does. */
export async function createPersistentBilling(settingsStorage) {
  return createFakeBilling({
    ...JSON.parse(await settingsStorage.getItem(STORAGE_KEY)),
    onChange: state =>
      settingsStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
  });
}
