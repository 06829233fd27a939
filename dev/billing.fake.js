import {BillingError} from '../src/utils/billing_error';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_MS = {yearly: 365 * DAY_MS, monthly: 30 * DAY_MS};
const PLANS = [
  {id: 'yearly', price: '€19.99'},
  {id: 'monthly', price: '€2.49'},
];

function createEntitlement(state, plan) {
  if (state === 'inactive') {
    return {active: false, plan: null, expiresAt: null};
  }
  const active = state === 'active';
  const expiresAt = Date.now() + (active ? PERIOD_MS[plan] : -DAY_MS);
  return {active, plan, expiresAt};
}

/**
 * Creates an in-memory `Billing` service, with controls for tests and the
 * developer panel. `entitlementState` is 'active', 'inactive' or 'expired'.
 * `onChange({entitlementState, plan})` reports each change, in the shape of these options.
 */
export function createFakeBilling({
  entitlementState = 'inactive',
  plan: initialPlan = 'yearly',
  onChange,
} = {}) {
  const listeners = new Set();
  let entitlement = createEntitlement(entitlementState, initialPlan);
  let restorablePlan = null;
  let pendingPlan = null;
  let failureCode = null;
  let delayMs = 0;
  let isApprovalRequired = false;

  async function waitForStore() {
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (failureCode === 'unavailable') {
      throw new BillingError(failureCode);
    }
  }

  async function waitForUser() {
    await waitForStore();
    if (failureCode) {
      throw new BillingError(failureCode);
    }
  }

  function storeEntitlement(state, plan) {
    entitlement = createEntitlement(state, plan);
    onChange?.({entitlementState: state, plan});
  }

  function setEntitlement(state, plan = 'yearly') {
    storeEntitlement(state, plan);
    listeners.forEach(listener => listener());
  }

  return {
    storeId: 'appStore',

    async getPlans() {
      await waitForStore();
      return PLANS;
    },

    async getEntitlement() {
      await waitForStore();
      return entitlement;
    },

    async purchase(plan) {
      await waitForUser();
      if (isApprovalRequired) {
        pendingPlan = plan;
        return {isPending: true, entitlement};
      }
      storeEntitlement('active', plan);
      return {isPending: false, entitlement};
    },

    async restore() {
      await waitForUser();
      if (restorablePlan) {
        storeEntitlement('active', restorablePlan);
      }
      return entitlement;
    },

    /** Acts as a user who cancels on the store's subscription page. */
    async manageSubscription() {
      setEntitlement('expired', entitlement.plan ?? initialPlan);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Changes the entitlement as if outside the app, and notifies subscribers. */
    setEntitlement,

    /**
     * 'unavailable' fails every call. 'cancelled', 'refused' and 'unverified'
     * fail `purchase` and `restore`. null ends the failure.
     */
    setFailure(code) {
      failureCode = code;
    },

    setDelay(milliseconds) {
      delayMs = milliseconds;
    },

    /** While true, a purchase stays pending until `approvePendingPurchase`. */
    setApprovalRequired(isRequired) {
      isApprovalRequired = isRequired;
    },

    approvePendingPurchase() {
      if (pendingPlan) {
        setEntitlement('active', pendingPlan);
        pendingPlan = null;
      }
    },

    /** Sets a subscription that the device learns of only through `restore`. */
    setRestorablePlan(plan) {
      restorablePlan = plan;
    },
  };
}
