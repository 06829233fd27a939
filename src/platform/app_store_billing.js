import {PRODUCT_IDS} from '../config';
import {BillingError} from '../utils/billing_error';
import {createEntitlement, createPlans, getPlanId} from '../utils/plans';

const ERROR_CODES = {
  ERR_USER_CANCELLED: 'cancelled',
  ERR_PURCHASE_NOT_ALLOWED: 'refused',
};

function throwBillingError(error) {
  const code = ERROR_CODES[error.code] ?? 'unavailable';
  throw new BillingError(code, error.message);
}

// `expiresAt` is not compared with the clock: a billing grace period keeps a
// transaction current after it.
function grantsAccess({productId, isVerified, isRevoked, isUpgraded}) {
  return (
    Boolean(getPlanId(productId)) && isVerified && !isRevoked && !isUpgraded
  );
}

/** Implements the store calls of `Billing` with StoreKit 2. */
export function createAppStoreBilling(nativeModule) {
  async function finishVerifiedTransactions() {
    const transactions = await nativeModule.getUnfinishedTransactions();
    await Promise.all(
      transactions
        .filter(({isVerified}) => isVerified)
        .map(({id}) => nativeModule.finishTransaction(id)),
    );
  }

  async function getEntitlement() {
    const transactions = await nativeModule.getCurrentTransactions();
    await finishVerifiedTransactions();
    return createEntitlement(transactions.find(grantsAccess));
  }

  return {
    storeId: 'appStore',
    getEntitlement,

    async getPlans() {
      return createPlans(
        await nativeModule.getProducts(Object.values(PRODUCT_IDS)),
      );
    },

    async purchase(plan) {
      const {status, transaction} = await nativeModule
        .purchase(PRODUCT_IDS[plan])
        .catch(throwBillingError);
      if (status === 'pending') {
        return {isPending: true, entitlement: await getEntitlement()};
      }
      if (!grantsAccess(transaction)) {
        throw new BillingError('unverified');
      }
      await nativeModule.finishTransaction(transaction.id);
      return {isPending: false, entitlement: createEntitlement(transaction)};
    },

    async restore() {
      await nativeModule.syncTransactions().catch(throwBillingError);
      return getEntitlement();
    },
  };
}
