import {startTransition, useEffect, useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useNearbyBlocks} from '../blocks/use_nearby_blocks';

const OVERSCAN_VIEWPORT_COUNT = 1;
const OVERSCAN_DELAY_MS = 100;
// A short step spreads the mounting of rows over more frames.
const STEPS_PER_VIEWPORT = 8;

/**
 * Chooses the rows to mount: those near the viewport and the active one.
 *
 * FlatList cannot do this job. Whenever its item count changes it rebuilds its
 * render mask without the focused cell, which unmounts the input under the
 * caret when Enter is pressed on the last row or far from the viewport.
 */
export function useRowWindow(view, scroller) {
  const {height} = useWindowDimensions();
  const {outline} = view;
  // The window moves in steps, so most scroll events render nothing.
  const stepHeight = height / STEPS_PER_VIEWPORT;
  const [step, setStep] = useState(0);
  const [overscan, setOverscan] = useState(0);
  scroller.onScroll = ({scrollTop, headerHeight}) =>
    setStep(Math.floor(Math.max(0, scrollTop - headerHeight) / stepHeight));

  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setOverscan(OVERSCAN_VIEWPORT_COUNT)),
      OVERSCAN_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  const {geometry} = scroller;
  useMemo(() => geometry.setRows(outline.ids), [geometry, outline]);

  const top = step * stepHeight;
  const first = geometry.findIndex(top);
  const last = geometry.findIndex(top + height + stepHeight);
  const {nearbyBlockIds, setVisibleRange} = useNearbyBlocks(outline.ids);
  useEffect(() => setVisibleRange(first, last), [first, last, setVisibleRange]);

  const items = geometry.getItems({
    top: top - overscan * height,
    bottom: top + height + overscan * (height + stepHeight),
    pinnedIndexes: [view.blocks.getIndex(view.activeId)],
  });
  return {items, nearbyBlockIds};
}
