import {useEffect, useState} from 'react';
import {getBillingErrorCode} from '../../utils/billing_error';
import {useStore} from '../hooks/use_store';

/** Loads the store's plans. While loading, both `plans` and `errorCode` are undefined. */
export function usePlans() {
  const {billing} = useStore();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!result) {
      billing.getPlans().then(
        plans => setResult({plans}),
        error => setResult({errorCode: getBillingErrorCode(error)}),
      );
    }
  }, [billing, result]);

  return {...result, reloadPlans: () => setResult(null)};
}
