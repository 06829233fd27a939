import {observable, runInAction} from 'mobx';
import {useCallback, useLayoutEffect, useRef, useState} from 'react';

const ROW_MARGIN = 4;
const INITIAL_RANGE = {first: 0, last: 8};

/**
 * Tracks which of `blockIds` are within ROW_MARGIN rows of the indexes last given
 * to `setVisibleRange(first, last)`. `nearbyBlockIds` is an observable set, so
 * scrolling re-renders no list. Both are stable.
 */
export function useNearbyBlocks(blockIds) {
  const [nearbyBlockIds] = useState(() => observable.set([], {deep: false}));
  const state = useRef({blockIds, ...INITIAL_RANGE}).current;

  const setVisibleRange = useCallback(
    (first, last) => {
      Object.assign(state, {first, last});
      const ids = state.blockIds.slice(
        Math.max(0, first - ROW_MARGIN),
        last + ROW_MARGIN + 1,
      );
      runInAction(() => {
        [...nearbyBlockIds]
          .filter(id => !ids.includes(id))
          .forEach(id => nearbyBlockIds.delete(id));
        ids.forEach(id => nearbyBlockIds.add(id));
      });
    },
    [nearbyBlockIds, state],
  );

  useLayoutEffect(() => {
    state.blockIds = blockIds;
    setVisibleRange(state.first, state.last);
  }, [blockIds, setVisibleRange, state]);

  return {nearbyBlockIds, setVisibleRange};
}
