import {useEffect, useMemo, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {moveBlocksAfter} from '../../editor/block_commands';
import {TITLE_ID} from '../../editor/block_sequence';
import {useServices} from '../hooks/use_services';

const HANDLE_OFFSET = 18;
const EDGE_HEIGHT = 64;
const MAX_SCROLL_STEP = 18;
const FRAME_MS = 16;

/**
 * Reorders rows by dragging. Returns `drag` ({blockIds, startY, lineY}, relative
 * to the viewport, or null) and the stable `dragHandlers` for a DragHandle.
 */
export function useBlockDrag(session, scroller) {
  const {haptics} = useServices();
  const [drag, setDrag] = useState(null);
  const translationY = useSharedValue(0);

  const dragHandlers = useMemo(() => {
    const {view} = session;
    const {geometry} = scroller;
    let current = null;

    function followPointer() {
      const pointerY = current.startY + translationY.get();
      const overshoot =
        Math.min(0, pointerY - EDGE_HEIGHT) +
        Math.max(0, pointerY - scroller.visibleHeight + EDGE_HEIGHT);
      const maxScrollTop = Math.max(
        scroller.scrollTop,
        scroller.getRowTop(geometry.ids.length) +
          EDGE_HEIGHT -
          scroller.visibleHeight,
      );
      const scrollStep =
        MAX_SCROLL_STEP * Math.max(-1, Math.min(1, overshoot / EDGE_HEIGHT));
      scroller.scrollTo(
        Math.min(maxScrollTop, scroller.scrollTop + scrollStep),
      );
      const boundary = geometry.findBoundary(
        pointerY + scroller.scrollTop - scroller.headerHeight,
      );
      current.previousId = geometry.ids[boundary - 1] ?? TITLE_ID;
      const lineY = scroller.getRowTop(boundary) - scroller.scrollTop;
      if (lineY !== current.lineY) {
        current.lineY = lineY;
        setDrag({...current});
      }
    }

    return {
      translationY,
      startDrag(blockId) {
        const blockIds = view.selectedIds.includes(blockId)
          ? view.selectedIds
          : [blockId];
        const startY =
          scroller.getRowTop(view.blocks.getIndex(blockId)) +
          HANDLE_OFFSET -
          scroller.scrollTop;
        current = {
          blockIds,
          startY,
          timer: setInterval(followPointer, FRAME_MS),
        };
        scroller.stopReveal();
        haptics.playLightImpact();
        followPointer();
      },
      finishDrag(isDropped) {
        if (!current) {
          return;
        }
        clearInterval(current.timer);
        if (isDropped) {
          followPointer();
          const isShown = id => view.blocks.getIndex(id) >= 0;
          if (current.blockIds.every(isShown)) {
            session.runCommand(
              moveBlocksAfter,
              current.blockIds,
              current.previousId,
            );
          }
        }
        current = null;
        setDrag(null);
      },
    };
  }, [haptics, scroller, session, translationY]);

  useEffect(() => () => dragHandlers.finishDrag(false), [dragHandlers]);

  return {drag, dragHandlers};
}
