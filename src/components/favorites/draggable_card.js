import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {SCREEN_PADDING} from '../../theme/tokens';

const LONG_PRESS_MS = 350;
const TIMING = {duration: 180};

/**
 * Positions `children` in the slot of `id`, and drags them after a long press.
 * `dragState` is the result of useCardDrag. `onDrop(id, index)` ends each drag.
 */
export function DraggableCard({
  id,
  index,
  slotWidth,
  dragState,
  onDragStart,
  onDrop,
  children,
}) {
  const {order, drag, scrollX} = dragState;

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(event => {
      const viewportX = order.get().indexOf(id) * slotWidth - scrollX.get();
      drag.set({id, viewportX, touchX: SCREEN_PADDING + viewportX + event.x});
      scheduleOnRN(onDragStart);
    })
    .onChange(({changeX}) => {
      const {viewportX, touchX} = drag.get();
      drag.set({id, viewportX: viewportX + changeX, touchX: touchX + changeX});
    })
    .onEnd(() => {
      drag.set(null);
      scheduleOnRN(onDrop, id, order.get().indexOf(id));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const isDragged = drag.get()?.id === id;
    const orderIndex = order.get().indexOf(id);
    const slotX = (orderIndex === -1 ? index : orderIndex) * slotWidth;
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        {
          translateX: isDragged
            ? drag.get().viewportX + scrollX.get()
            : withTiming(slotX, TIMING),
        },
        {scale: withTiming(isDragged ? 1.06 : 1, TIMING)},
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <Animated.View style={[styles.card, animatedStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({card: {position: 'absolute'}});
