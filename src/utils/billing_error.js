/**
 * A failure of the `Billing` service.
 *
 * `code` is one of:
 * - `cancelled`: the user closed the payment or sign-in sheet.
 * - `unavailable`: the store is unreachable or offers no plan.
 * - `refused`: the store or the device's restrictions declined the purchase.
 * - `unverified`: the purchase failed signature verification.
 * - `timeout`: a store query did not settle in time.
 */
export class BillingError extends Error {
  constructor(code, message = `Billing failed with code "${code}"`) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** Any other failure of a store call means that the store is unavailable. */
export const getBillingErrorCode = error =>
  error instanceof BillingError ? error.code : 'unavailable';
