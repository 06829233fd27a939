import {useCallback, useEffect} from 'react';
import {Image, StyleSheet, View, useWindowDimensions} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const DISMISS_DISTANCE = 120;
const TIMING = {duration: 200};

/**
 * A window-sized image: pinch or double-tap to zoom, drag to pan, drag down
 * to dismiss. `isZoomed` is controlled, so that a button can stand in for the gestures.
 */
export function ZoomableImage({
  uri,
  label,
  aspectRatio,
  isZoomed,
  onZoomChange,
  onDismiss,
  onError,
}) {
  const {width, height} = useWindowDimensions();
  const imageWidth = Math.min(width, height * aspectRatio);
  const imageHeight = imageWidth / aspectRatio;
  const zoom = useSharedValue(1);
  const targetZoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const settleTransform = useCallback(
    (nextZoom, x, y) => {
      'worklet';
      const maxX = Math.max(0, (imageWidth * nextZoom - width) / 2);
      const maxY = Math.max(0, (imageHeight * nextZoom - height) / 2);
      targetZoom.set(nextZoom);
      zoom.set(withTiming(nextZoom, TIMING));
      offsetX.set(withTiming(clamp(x, -maxX, maxX), TIMING));
      offsetY.set(withTiming(clamp(y, -maxY, maxY), TIMING));
      scheduleOnRN(onZoomChange, nextZoom > 1);
    },
    [
      height,
      imageHeight,
      imageWidth,
      offsetX,
      offsetY,
      onZoomChange,
      targetZoom,
      width,
      zoom,
    ],
  );

  useEffect(() => {
    if (isZoomed !== targetZoom.get() > 1) {
      settleTransform(isZoomed ? DOUBLE_TAP_ZOOM : 1, 0, 0);
    }
  }, [isZoomed, settleTransform, targetZoom]);

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange, focalX, focalY}) => {
      const nextZoom = clamp(zoom.get() * scaleChange, 1, MAX_ZOOM);
      const ratio = nextZoom / zoom.get();
      // The point under the fingers stays under them.
      offsetX.set(offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio));
      offsetY.set(offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio));
      zoom.set(nextZoom);
    })
    .onEnd(() => settleTransform(zoom.get(), offsetX.get(), offsetY.get()));
  const pan = Gesture.Pan()
    .withTestId('image-pan')
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({translationY}) => {
      if (
        targetZoom.get() === 1 &&
        zoom.get() === 1 &&
        translationY > DISMISS_DISTANCE
      ) {
        scheduleOnRN(onDismiss);
      } else {
        settleTransform(zoom.get(), offsetX.get(), offsetY.get());
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({x, y}) => {
      const nextZoom = zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM;
      settleTransform(
        nextZoom,
        (x - width / 2) * (1 - nextZoom),
        (y - height / 2) * (1 - nextZoom),
      );
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: zoom.get()},
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={styles.area}>
        <Animated.View style={[styles.picture, transformStyle]}>
          <Image
            source={{uri}}
            resizeMode="contain"
            accessibilityIgnoresInvertColors
            onError={onError}
            style={{width: imageWidth, height: imageHeight}}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  picture: {pointerEvents: 'none'},
});
