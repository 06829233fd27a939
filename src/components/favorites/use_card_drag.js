import {useEffect} from 'react';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import {getEdgeScrollVelocity, moveIdToOffset} from '../../utils/reordering';

/**
 * The UI-thread state of a reorderable row of cards. `order` holds the ids as
 * shown. `drag` is null, or {id, viewportX, touchX}: the dragged card's left
 * edge and the touch, both relative to the viewport. While `isDragging`, a
 * touch near an edge scrolls the row.
 */
export function useCardDrag({
  ids,
  slotWidth,
  viewportWidth,
  maxScrollX,
  isDragging,
}) {
  const scrollRef = useAnimatedRef();
  const scrollX = useSharedValue(0);
  const order = useSharedValue(ids);
  const drag = useSharedValue(null);

  // A drag lasts until its write has been read back, so a failed one reverts here.
  useEffect(() => {
    if (!isDragging) {
      order.set(ids);
    }
  }, [ids, isDragging, order]);

  const scrollHandler = useAnimatedScrollHandler(event => {
    scrollX.set(event.contentOffset.x);
  });

  useAnimatedReaction(
    () =>
      drag.get() && {
        id: drag.get().id,
        x: drag.get().viewportX + scrollX.get(),
      },
    card => {
      if (card) {
        order.set(moveIdToOffset(order.get(), card.id, card.x, slotWidth));
      }
    },
  );

  const edgeScroll = useFrameCallback(({timeSincePreviousFrame}) => {
    const velocity = drag.get()
      ? getEdgeScrollVelocity(drag.get().touchX, viewportWidth)
      : 0;
    if (velocity !== 0) {
      const x = Math.min(
        Math.max(scrollX.get() + velocity * (timeSincePreviousFrame ?? 0), 0),
        maxScrollX,
      );
      scrollX.set(x);
      scrollTo(scrollRef, x, 0, false);
    }
  }, false);

  useEffect(() => edgeScroll.setActive(isDragging), [edgeScroll, isDragging]);

  return {scrollRef, scrollHandler, scrollX, order, drag};
}
