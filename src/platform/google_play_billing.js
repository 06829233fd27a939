import {PRODUCT_IDS} from '../config';
import {BillingError} from '../utils/billing_error';
import {applyQueryTimeout} from '../utils/billing_timeout';
import {createEntitlement, createPlans, getPlanId} from '../utils/plans';

// Values of BillingClient.BillingResponseCode.
const OK = 0;
const USER_CANCELED = 1;
const BILLING_UNAVAILABLE = 3;
const ITEM_ALREADY_OWNED = 7;

const ERROR_CODES = {
  [USER_CANCELED]: 'cancelled',
  [BILLING_UNAVAILABLE]: 'refused',
};

/** Implements the store calls of `Billing` with Play Billing. */
export function createGooglePlayBilling(nativeModule, licenseKey) {
  async function getBasePlans() {
    if (!licenseKey) {
      throw new BillingError('unavailable', 'PLAY_LICENSE_KEY is empty');
    }
    const products = await nativeModule.getProducts(Object.values(PRODUCT_IDS));
    return products.flatMap(({productId, offers}) =>
      offers
        .filter(({offerId}) => !offerId)
        .map(offer => ({productId, ...offer})),
    );
  }

  async function getPlanPurchases() {
    const purchases = await nativeModule.getPurchases();
    return purchases.filter(({productId}) => getPlanId(productId));
  }

  // Google refunds a purchase that stays unacknowledged for three days. A failed
  // acknowledgement keeps the access, and the next check repeats it.
  async function acknowledgePurchases(purchases) {
    await Promise.allSettled(
      purchases
        .filter(({isAcknowledged}) => !isAcknowledged)
        .map(({token}) => nativeModule.acknowledgePurchase(token)),
    );
  }

  async function findValidPurchase(purchases) {
    const paidPurchases = purchases.filter(
      ({isPurchased, isSuspended}) => isPurchased && !isSuspended,
    );
    const verificationResults = await Promise.all(
      paidPurchases.map(({payload, signature}) =>
        nativeModule.verifySignature(licenseKey, payload, signature),
      ),
    );
    const validPurchases = paidPurchases.filter(
      (purchase, index) => verificationResults[index],
    );
    await acknowledgePurchases(validPurchases);
    return validPurchases[0];
  }

  async function getEntitlement() {
    return createEntitlement(await findValidPurchase(await getPlanPurchases()));
  }

  // Without the purchase that it replaces, Google Play would bill both plans.
  async function createPurchaseRequest(productId) {
    const basePlans = await getBasePlans();
    const basePlan = basePlans.find(other => other.productId === productId);
    if (!basePlan) {
      throw new BillingError('unavailable', `No base plan for ${productId}`);
    }
    const current = await findValidPurchase(await getPlanPurchases());
    const request = {productId, offerToken: basePlan.offerToken};
    return current && current.productId !== productId
      ? {
          ...request,
          oldProductId: current.productId,
          oldPurchaseToken: current.token,
        }
      : request;
  }

  async function runPaymentSheet(request) {
    let subscription;
    const responseCode = await new Promise(resolve => {
      subscription = nativeModule.addListener('onPurchasesUpdated', event =>
        resolve(event.responseCode),
      );
      nativeModule
        .launchPurchase(request)
        .catch(error => resolve(Number(error.code)));
    });
    subscription.remove();
    if (responseCode !== OK && responseCode !== ITEM_ALREADY_OWNED) {
      throw new BillingError(
        ERROR_CODES[responseCode] ?? 'unavailable',
        `Play Billing returned response code ${responseCode}`,
      );
    }
  }

  return {
    storeId: 'googlePlay',
    getEntitlement,
    // Google Play shows no sign-in sheet, so a restore is only a query.
    restore: () => applyQueryTimeout(getEntitlement()),

    async getPlans() {
      return createPlans(await getBasePlans());
    },

    async purchase(plan) {
      await runPaymentSheet(
        await applyQueryTimeout(createPurchaseRequest(PRODUCT_IDS[plan])),
      );
      const purchases = await getPlanPurchases();
      const validPurchase = await findValidPurchase(purchases);
      const isPending = purchases.some(({isPurchased}) => !isPurchased);
      if (!validPurchase && !isPending) {
        throw new BillingError('unverified');
      }
      return {isPending, entitlement: createEntitlement(validPurchase)};
    },
  };
}
