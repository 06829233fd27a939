import {comparer, computed} from 'mobx';
import {useMemo} from 'react';

/**
 * Reads `derive(session)` in an observer, which then re-renders only when the
 * result differs structurally. `derive` must be a stable function.
 */
export function useComputed(derive, session) {
  return useMemo(
    () => computed(() => derive(session), {equals: comparer.structural}),
    [derive, session],
  ).get();
}
