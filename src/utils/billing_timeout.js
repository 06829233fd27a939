import {BillingError} from './billing_error';
import {applyTimeout} from './scheduling';

const QUERY_TIMEOUT_MS = 15000;

/** For store queries only. A payment or sign-in sheet may stay open for any time. */
export const applyQueryTimeout = query =>
  applyTimeout(query, QUERY_TIMEOUT_MS, () => new BillingError('timeout'));
