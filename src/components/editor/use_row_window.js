import {useEffect, useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useNearbyBlocks} from '../blocks/use_nearby_blocks';
import {ListScroller} from './list_scroller';

const OVERSCAN_VIEWPORT_COUNT = 1;
const OVERSCAN_DELAY_MS = 100;

/**
 * Chooses the rows to mount: those near the viewport and those in `pinnedIds`.
 *
 * FlatList cannot do this job. Whenever its item count changes it rebuilds its
 * render mask without the focused cell, which unmounts the input under the
 * caret when Enter is pressed on the last row or far from the viewport.
 */
export function useRowWindow(view, pinnedIds) {
  const {height} = useWindowDimensions();
  const {outline} = view;
  // The window moves in steps of half a viewport, so most scroll events render nothing.
  const [step, setStep] = useState(0);
  const [overscan, setOverscan] = useState(0);
  const [scroller] = useState(
    () => new ListScroller({view, viewportHeight: height}),
  );
  scroller.onScroll = ({scrollTop, headerHeight}) =>
    setStep(Math.floor(Math.max(0, scrollTop - headerHeight) / (height / 2)));

  useEffect(() => {
    const timer = setTimeout(
      () => setOverscan(OVERSCAN_VIEWPORT_COUNT),
      OVERSCAN_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      scroller.stopReveal();
    };
  }, [scroller]);

  const {geometry} = scroller;
  useMemo(() => geometry.setRows(outline.ids), [geometry, outline]);

  const top = (step * height) / 2;
  const first = geometry.findIndex(top);
  const last = geometry.findIndex(top + height * 1.5);
  const {nearbyBlockIds, setVisibleRange} = useNearbyBlocks(outline.ids);
  useEffect(() => setVisibleRange(first, last), [first, last, setVisibleRange]);

  const items = geometry.getItems({
    top: top - overscan * height,
    bottom: top + (1 + overscan * 1.5) * height,
    pinnedIndexes: pinnedIds.map(id => view.blocks.getIndex(id)),
  });
  return {scroller, items, nearbyBlockIds};
}
