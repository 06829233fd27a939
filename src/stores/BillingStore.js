import {flow, getEnv, getSnapshot, types} from 'mobx-state-tree';
import {
  getDocumentUsage,
  trashUneditedExamples,
} from '../database/document_usage';
import {BillingError} from '../utils/billing_error';
import {applyQueryTimeout} from '../utils/billing_timeout';
import {PLAN_IDS} from '../utils/plans';

const STORAGE_KEY = 'entitlement';

const Entitlement = types.model('Entitlement', {
  active: false,
  plan: types.maybeNull(types.enumeration(PLAN_IDS)),
  expiresAt: types.maybeNull(types.number),
  checkedAt: types.maybeNull(types.number),
  wasEverActive: false,
});

export const BillingStore = types
  .model('BillingStore', {entitlement: types.optional(Entitlement, {})})
  .volatile(() => ({
    /** 'purchase' or 'restore' while the store's sheet is open, else null. */
    activeOperation: null,
    isPurchasePending: false,
    /** {addedCount, resolve} of the action that waits for the Paywall, else null. */
    unlockRequest: null,
  }))
  .views(self => ({
    get isSubscribed() {
      return self.entitlement.active;
    },
  }))
  .actions(self => {
    const {database, services} = getEnv(self);
    const {billing, settingsStorage} = services;
    // Identifies the newest check or purchase, so that a slower, older check is dropped.
    let revision = 0;
    let unsubscribe;

    function applyEntitlement(entitlement) {
      revision += 1;
      self.entitlement = {
        ...entitlement,
        checkedAt: Date.now(),
        wasEverActive: self.entitlement.wasEverActive || entitlement.active,
      };
      self.isPurchasePending &&= !entitlement.active;
      // The store stays the source of truth, and the next check writes the cache again.
      settingsStorage
        .setItem(STORAGE_KEY, JSON.stringify(getSnapshot(self.entitlement)))
        .catch(() => {});
    }

    function* runOperation(name, callStore) {
      self.activeOperation = name;
      try {
        return yield callStore();
      } finally {
        self.activeOperation = null;
      }
    }

    return {
      /** Reads the cached entitlement. An unreadable cache waits for the first check. */
      load: flow(function* () {
        try {
          self.entitlement =
            JSON.parse(yield settingsStorage.getItem(STORAGE_KEY)) ?? {};
        } catch {
          self.entitlement = {};
        }
      }),

      start() {
        unsubscribe = billing.subscribe(self.refreshEntitlement);
        return self.refreshEntitlement();
      },

      resume: () => self.refreshEntitlement(),

      stop() {
        revision += 1;
        unsubscribe?.();
      },

      /** Asks the store. A failed check keeps the cached entitlement. */
      refreshEntitlement: flow(function* () {
        revision += 1;
        const checkRevision = revision;
        const entitlement = yield applyQueryTimeout(
          billing.getEntitlement(),
        ).catch(() => null);
        if (entitlement && checkRevision === revision) {
          applyEntitlement(entitlement);
        }
      }),

      async getPlans() {
        const plans = await applyQueryTimeout(billing.getPlans());
        if (plans.length === 0) {
          throw new BillingError('unavailable', 'The store returned no plan');
        }
        return plans;
      },

      /** Resolves with true if the purchase waits for an approval or a slow payment. */
      purchase: flow(function* (plan) {
        const {isPending, entitlement} = yield* runOperation('purchase', () =>
          billing.purchase(plan),
        );
        self.isPurchasePending = isPending;
        applyEntitlement(entitlement);
        return isPending;
      }),

      restore: flow(function* () {
        applyEntitlement(
          yield* runOperation('restore', () => billing.restore()),
        );
      }),

      getUsage: () => database.read(getDocumentUsage),

      removeExamples: () => database.write(trashUneditedExamples),

      /**
       * Resolves when the Paywall closes, with whether `addedCount` more documents
       * now fit. A newer request, as from a double tap, resolves this one with false.
       */
      requestUnlock(addedCount = 1) {
        self.settleUnlock(false);
        return new Promise(resolve => {
          self.unlockRequest = {addedCount, resolve};
        });
      },

      settleUnlock(isUnlocked) {
        self.unlockRequest?.resolve(isUnlocked);
        self.unlockRequest = null;
      },
    };
  });
