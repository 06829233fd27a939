const SLOW_DELAY_MS = 4000;
const TIMEOUT_DELAY_MS = 20000;

const createBehavior =
  ({failureCode = null, delayMs = 0, isApprovalRequired = false}) =>
  billing => {
    billing.setFailure(failureCode);
    billing.setDelay(delayMs);
    billing.setApprovalRequired(isApprovalRequired);
  };

/** How the fake store answers from now on, by label. Each replaces the previous one. */
export const STORE_BEHAVIORS = {
  Working: createBehavior({}),
  Slow: createBehavior({delayMs: SLOW_DELAY_MS}),
  'Timing out': createBehavior({delayMs: TIMEOUT_DELAY_MS}),
  Unavailable: createBehavior({failureCode: 'unavailable'}),
  Cancelled: createBehavior({failureCode: 'cancelled'}),
  Refused: createBehavior({failureCode: 'refused'}),
  Unverified: createBehavior({failureCode: 'unverified'}),
  Pending: createBehavior({isApprovalRequired: true}),
};

/** Changes that happen in the store, outside the app, by label. */
export const STORE_EVENTS = {
  Activate: billing => billing.setEntitlement('active'),
  Deactivate: billing => billing.setEntitlement('inactive'),
  Expire: billing => billing.setEntitlement('expired'),
  'Approve pending purchase': billing => billing.approvePendingPurchase(),
  'Add a purchase to restore': billing => billing.setRestorablePlan('monthly'),
};
