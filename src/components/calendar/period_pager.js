import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const PAGING_DISTANCE = 60;
const FADE_DISTANCE = 240;
const VELOCITY_PROJECTION_SECONDS = 0.15;
const TIMING = {duration: 220};

/** Calls `onPage(1)` after a swipe to the left and `onPage(-1)` after one to the right. */
export function PeriodPager({onPage, style, children}) {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .withTestId('periodPager')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({translationX}) => {
      offset.value = translationX;
    })
    .onEnd(({translationX, velocityX}, isCompleted) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (!isCompleted || Math.abs(distance) < PAGING_DISTANCE) {
        offset.value = withTiming(0, TIMING);
        return;
      }
      const step = distance < 0 ? 1 : -1;
      scheduleOnRN(onPage, step);
      offset.value = withSequence(
        withTiming(step * FADE_DISTANCE, {duration: 0}),
        withTiming(0, TIMING),
      );
    });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.value) / FADE_DISTANCE),
    transform: [{translateX: offset.value / 2}],
  }));
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
