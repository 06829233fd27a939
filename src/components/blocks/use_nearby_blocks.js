import {observable, runInAction} from 'mobx';
import {useCallback, useLayoutEffect, useRef, useState} from 'react';

const ROW_MARGIN = 4;
const INITIAL_RANGE = {first: 0, last: 8};

/**
 * Tracks which `rows` of a FlatList are on screen or within ROW_MARGIN rows of
 * it. `nearbyBlockIds` is an observable set, so scrolling re-renders only the
 * blocks that enter or leave it. Both returned values are stable.
 */
export function useNearbyBlocks(rows) {
  const [nearbyBlockIds] = useState(() => observable.set([], {deep: false}));
  const state = useRef({rows, range: INITIAL_RANGE}).current;

  const updateIds = useCallback(() => {
    const {first, last} = state.range;
    const ids = state.rows
      .slice(Math.max(0, first - ROW_MARGIN), last + ROW_MARGIN + 1)
      .map(row => row.id);
    runInAction(() => {
      [...nearbyBlockIds]
        .filter(id => !ids.includes(id))
        .forEach(id => nearbyBlockIds.delete(id));
      ids.forEach(id => nearbyBlockIds.add(id));
    });
  }, [nearbyBlockIds, state]);

  useLayoutEffect(() => {
    state.rows = rows;
    updateIds();
  }, [rows, state, updateIds]);

  const onViewableItemsChanged = useCallback(
    ({viewableItems}) => {
      if (viewableItems.length > 0) {
        state.range = {
          first: viewableItems[0].index,
          last: viewableItems.at(-1).index,
        };
        updateIds();
      }
    },
    [state, updateIds],
  );

  return {nearbyBlockIds, onViewableItemsChanged};
}
